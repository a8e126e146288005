import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Notice, StatusPill, Text } from '@/components/ui';
import { heroGradient, radius, space } from '@/constants/theme';
import { useClockStatus } from '@/hooks/use-clock-status';
import { SchemeContext } from '@/hooks/use-palette';
import { useMember } from '@/hooks/use-standing';
import { useTapAttempt } from '@/hooks/use-tap-attempt';
import { useTapKey } from '@/hooks/use-tap-key';
import { showDuration, showTimeAt } from '@/lib/display';
import { AttemptNotice } from './attempt-notice';
import { CodeSheet } from './code-sheet';

function Today({ expectingTap }: { expectingTap: boolean }) {
  const { timeZone } = useMember().company;
  const { known, outdated, since, workedSeconds } = useClockStatus(expectingTap);
  return (
    <View style={styles.today}>
      <View style={styles.head}>
        <Text role="heading" aria-level={2} variant="caption">
          Today
        </Text>
        {since !== null && (
          <StatusPill tone="success" label={`Clocked in since ${showTimeAt(since, timeZone)}`} />
        )}
        {known && since === null && <StatusPill tone="neutral" label="Not clocked in" />}
      </View>
      <Text variant="display" tabular>
        {known ? showDuration(workedSeconds) : '–'}
      </Text>
      {outdated && (
        <Text variant="note">No connection, so this may be out of date. You can still tap.</Text>
      )}
    </View>
  );
}

/** The user's status and hours today, with both ways of clocking in and out. */
export function ClockCard() {
  const { neverEnrolled, signToken } = useTapKey();
  const { step, hasRadio, start, cancel, dismiss } = useTapAttempt(signToken);
  const [codeShown, setCodeShown] = useState(false);

  function showCode() {
    dismiss();
    setCodeShown(true);
  }

  return (
    <LinearGradient role="group" aria-label="Clock" colors={heroGradient} style={styles.card}>
      <SchemeContext value="dark">
        <Today expectingTap={codeShown || step === 'sent'} />
        {neverEnrolled && (
          <Notice
            tone="warning"
            title="This phone is not set up yet"
            detail="Until it has had a connection, the recorder may not know it."
          />
        )}
        {step !== 'ready' && <AttemptNotice step={step} />}
        {step === 'sending' ? (
          <Button label="Cancel" variant="veiled" onPress={cancel} />
        ) : (
          <View style={styles.buttons}>
            <Button
              label="Hold near recorder"
              icon="contactless"
              variant={hasRadio ? 'inverse' : 'veiled'}
              onPress={start}
              style={styles.button}
            />
            <Button
              label="Show code"
              icon="qr-code-2"
              variant={hasRadio ? 'veiled' : 'inverse'}
              onPress={showCode}
              style={styles.button}
            />
          </View>
        )}
      </SchemeContext>
      <CodeSheet open={codeShown} onClose={() => setCodeShown(false)} signToken={signToken} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: space.lg, gap: space.lg },
  today: { gap: space.xs },
  head: {
    minHeight: space.xxl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, flexBasis: 240 },
});
