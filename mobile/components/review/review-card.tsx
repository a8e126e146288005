import { isLocked, readTimes, type ReviewItem } from '@tallyshift/core';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { TimesChange } from '@/components/time/times-change';
import { Button, Card, StatusPill, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useMember } from '@/hooks/use-standing';
import { showDate, showDuration } from '@/lib/display';
import { explainItem, KIND_WORDS } from '@/lib/review/review-words';
import { mayOpen } from '@/lib/route-access';
import { openEntry, openEntryEditor } from '@/lib/time/entry-routes';
import { showSpan } from '@/lib/time/entry-words';
import { CorrectionAnswer } from './correction-answer';
import type { Fix } from './fix-sheet';

interface Props {
  item: ReviewItem;
  /** Its person has asked to correct this entry, and any other fix would void that request. */
  asked: boolean;
  onFix: (fix: Fix) => void;
}

/** The likeliest comes first. */
function actionsFor(
  { item: { kind, date, staffId, entry, tap, change, correction }, asked, onFix }: Props,
  member: ReturnType<typeof useMember>,
) {
  const opens = (fix: Fix, label: string) => ({ label, onPress: () => onFix(fix) });
  const dismiss = opens('dismiss', 'Dismiss');
  const addTap = opens('tap', 'Add a missed tap');
  if (change) return [{ label: 'Open entry', onPress: () => openEntry(change.entryId) }, dismiss];
  // A request is accepted or declined, and cannot be dismissed.
  const lastResort = correction ? [] : [dismiss];
  if (isLocked(member.company, date)) {
    const params = { from: date, to: member.company.lockedThrough };
    const unlock = {
      label: 'Move the lock back',
      onPress: () => router.push({ pathname: '/close-period', params }),
    };
    return mayOpen(member, 'close-period') ? [unlock, ...lastResort] : lastResort;
  }
  if (asked) return [];
  const checkDay = opens('day', 'Check the day');
  if (kind === 'held_tap') return [checkDay, addTap, dismiss];
  if (tap) return staffId ? [addTap, checkDay, dismiss] : [dismiss];
  if (!entry) return lastResort;
  return [
    addTap,
    { label: 'Edit entry', onPress: () => openEntryEditor({ id: entry.id }) },
    dismiss,
  ];
}

export function ReviewCard({ item, asked, onFix }: Props) {
  const member = useMember();
  const zone = member.company.timeZone;
  const { kind, entry, change, correction } = item;
  const { label, tone } = KIND_WORDS[kind];
  const name = item.staffName ?? 'Unknown phone';
  const actions = actionsFor({ item, asked, onFix }, member);
  const sentences = [
    explainItem(item, zone),
    !change && isLocked(member.company, item.date) && 'The day is locked.',
    asked && 'Answer their request for a correction first.',
  ];
  return (
    <Card aria-label={`${label}: ${name}`}>
      <View style={styles.head}>
        <View style={styles.who}>
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="detail" color="muted">
            {showDate(item.date, 'day')}
          </Text>
        </View>
        <StatusPill label={label} tone={tone} />
      </View>
      {kind === 'long_workday' && entry && (
        <Text variant="label">{`${showSpan(readTimes(entry), zone)} · ${showDuration(entry.workedSeconds)}`}</Text>
      )}
      <Text variant="note" color="muted">
        {sentences.filter(Boolean).join(' ')}
      </Text>
      {change && <TimesChange {...change} />}
      {correction && (
        <TimesChange
          before={correction.before}
          after={correction.wanted}
          reason={correction.note}
        />
      )}
      {correction && <CorrectionAnswer key={item.id} item={item} />}
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action, index) => (
            <Button
              key={action.label}
              {...action}
              compact
              variant={index === 0 && actions.length > 1 ? 'tinted' : 'secondary'}
              style={index === 0 && actions.length > 2 ? styles.first : styles.action}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: space.sm },
  who: { flexGrow: 1, flexShrink: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  first: { flexGrow: 1, flexBasis: 250 },
  action: { flexGrow: 1 },
});
