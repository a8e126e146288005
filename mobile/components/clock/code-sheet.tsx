import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FailureNotice, Sheet, showBanner, Text, type SheetState } from '@/components/ui';
import { codeColors, radius, space } from '@/constants/theme';
import { useChunk } from '@/hooks/use-chunk';
import { useTapCode } from '@/hooks/use-tap-code';
import { qrChunk } from './qr-chunk';

const LARGEST = 340;

interface Props extends SheetState {
  signToken: () => Promise<string>;
}

function LiveCode({ signToken, onClose }: Props) {
  const { width, height } = useWindowDimensions();
  const side = Math.min(LARGEST, width - 2 * space.xl, height * 0.6);
  const { token, error, renew, secondsLeft } = useTapCode(signToken, (clockedIn) => {
    onClose();
    showBanner(clockedIn ? 'You are clocked in' : 'You are clocked out');
  });
  const qr = useChunk(qrChunk);
  const QRCode = qr.data?.default;

  if (qr.error) return <FailureNotice error={qr.error} onRetry={qr.refetch} />;
  if (error) return <FailureNotice error={error} onRetry={renew} />;
  return (
    <>
      <View style={[styles.paper, { width: side, height: side }]}>
        {token && QRCode ? (
          <View accessible role="img" aria-label="Your QR code">
            <QRCode
              value={token}
              ecl="L"
              size={side - 2 * space.xxl}
              color={codeColors.ink}
              backgroundColor={codeColors.paper}
            />
          </View>
        ) : null}
      </View>
      <View style={styles.words}>
        <Text variant="strong" centered>
          Show this to the recorder’s camera
        </Text>
        <Text variant="note" color="muted" centered tabular>
          New code in {secondsLeft} s
        </Text>
      </View>
    </>
  );
}

export function CodeSheet(props: Props) {
  return (
    <Sheet title="Your code" open={props.open} onClose={props.onClose}>
      <LiveCode {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  paper: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: codeColors.paper,
  },
  words: { gap: space.xs },
});
