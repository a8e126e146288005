import { StyleSheet, View } from 'react-native';
import { AlertOffer } from '@/components/notifications/alert-offer';
import { Caption } from '@/components/ui';
import { space } from '@/constants/theme';
import { useMember } from '@/hooks/use-standing';
import { LeaveList } from './leave-list';
import { YearBalances } from './year-balances';

/** One person's totals, then their requests. */
export function PersonLeave({ staffId }: { staffId: string }) {
  const own = useMember().staff.id === staffId;
  return (
    <LeaveList
      filter={{ staffId }}
      blankLine="Press + to ask for days off, or to report sick days."
    >
      {own && <AlertOffer once />}
      <YearBalances staffId={staffId} />
      <View style={styles.caption}>
        <Caption>Requests</Caption>
      </View>
    </LeaveList>
  );
}

const styles = StyleSheet.create({ caption: { marginTop: space.sm } });
