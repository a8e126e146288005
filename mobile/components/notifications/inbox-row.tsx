import { localDate, toSeconds, type IsoDate, type Notification } from '@tallyshift/core';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Text, type IconName } from '@/components/ui';
import { radius, space, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useMember } from '@/hooks/use-standing';
import { showDate, showTimeAt } from '@/lib/display';

const LOOKS: Record<Notification['kind'], { icon: IconName; tone: Tone }> = {
  schedule: { icon: 'calendar-month', tone: 'accent' },
  leaveNew: { icon: 'beach-access', tone: 'warning' },
  leaveDecision: { icon: 'beach-access', tone: 'info' },
  correctionDecision: { icon: 'watch-later', tone: 'info' },
};

interface Props {
  row: Notification;
  today: IsoDate;
  onPress: () => void;
}

export function InboxRow({ row: { kind, title, text, sentAt, read }, today, onPress }: Props) {
  const palette = usePalette();
  const { timeZone } = useMember().company;
  const { icon, tone } = LOOKS[kind];
  const date = localDate(toSeconds(sentAt), timeZone);
  const when = date === today ? showTimeAt(sentAt, timeZone) : showDate(date, 'short');
  return (
    <Card
      aria-label={`${read ? '' : 'Unread. '}${title}. ${text}. ${when}`}
      onPress={onPress}
      style={styles.row}
    >
      <View style={[styles.disc, { backgroundColor: palette[`${tone}Tint`] }]}>
        <Icon name={icon} color={tone} />
      </View>
      <View style={styles.words}>
        <View style={styles.line}>
          <Text variant={read ? 'label' : 'action'} style={styles.words}>
            {title}
          </Text>
          <Text variant="small" color={read ? 'muted' : 'accent'} tabular>
            {when}
          </Text>
        </View>
        <View style={styles.line}>
          <Text variant="note" color={read ? 'muted' : 'text'} style={styles.words}>
            {text}
          </Text>
          <View style={[styles.dot, !read && { backgroundColor: palette.brand }]} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', padding: space.md },
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  words: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  dot: { width: 10, height: 10, borderRadius: radius.round },
});
