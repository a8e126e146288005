import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useLargeText } from '@/hooks/use-text-scale';
import { explainFailure } from '@/lib/api/failure';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { rowShape } from './rows';
import { Text } from './text';
import { Touchable } from './touchable';

const ICONS: Record<Tone, IconName> = {
  accent: 'lightbulb',
  success: 'check-circle',
  danger: 'error',
  info: 'info',
  warning: 'warning',
  neutral: 'info',
};

interface Props {
  tone: Tone;
  title: string;
  detail?: string;
  icon?: IconName;
  /** Makes the row lead somewhere. */
  onPress?: () => void;
  /** A button at the right, for a row that is not one itself. */
  action?: ReactNode;
}

/** A tinted row that says something about the screen it is on. */
export function Notice({ tone, title, detail, icon = ICONS[tone], onPress, action }: Props) {
  const palette = usePalette();
  const stacked = useLargeText();
  const look = [styles.row, { backgroundColor: palette[`${tone}Tint`] }];
  const words = (
    <>
      <Icon name={icon} color={tone} />
      <View
        style={styles.words}
        {...(tone === 'danger' && { role: 'alert', 'aria-live': 'polite' })}
      >
        <Text variant="label" color={tone}>
          {title}
        </Text>
        {detail ? (
          <Text variant="detail" color={tone}>
            {detail}
          </Text>
        ) : null}
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={look}>
      {words}
      <Icon name="chevron-right" color={tone} />
    </Touchable>
  ) : (
    <View style={[look, stacked && styles.stacked]}>
      <View style={styles.message}>{words}</View>
      {action}
    </View>
  );
}

interface FailureOptions {
  error: Error | null | undefined;
  onRetry: () => void;
  busy?: boolean;
}

/** Says why a call failed, with Retry where trying again can help. Without an error it is nothing. */
export function FailureNotice({ error, onRetry, busy }: FailureOptions) {
  if (!error) return null;
  const { retry, ...words } = explainFailure(error);
  return (
    <Notice
      tone="danger"
      {...words}
      action={
        retry && <Button label="Retry" variant="danger" compact busy={busy} onPress={onRetry} />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: rowShape,
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  words: { flexGrow: 1, flexShrink: 1 },
});
