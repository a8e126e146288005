import type { LeaveRequest } from '@tallyshift/core';
import { StyleSheet, View } from 'react-native';
import { TypeMark } from '@/components/schedule-types/type-mark';
import { Avatar, StatusPill, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { showCount } from '@/lib/display';
import { LEAVE_STATUSES } from '@/lib/leave/leave-words';
import type { TypeLook } from '@/lib/schedule/type-looks';

interface Props {
  request: LeaveRequest;
  days: number;
  /** Given in one person's list, where the type leads in place of the name. */
  type?: TypeLook;
  brief?: boolean;
}

export function LeaveHeading({
  request: { staffName, typeName, status },
  days,
  type,
  brief,
}: Props) {
  const length = showCount(days, 'day');
  return (
    <View style={styles.heading}>
      {type ? <TypeMark type={type} size={40} /> : <Avatar name={staffName} />}
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={brief ? 2 : undefined}>
          {type ? typeName : staffName}
        </Text>
        <Text variant="detail" color="muted">
          {type ? length : `${typeName} · ${length}`}
        </Text>
      </View>
      <StatusPill {...LEAVE_STATUSES[status]} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
