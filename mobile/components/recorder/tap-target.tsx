import { CameraView } from 'expo-camera';
import { StyleSheet, View } from 'react-native';
import { TurnOnNfc } from '@/components/clock/turn-on-nfc';
import { Button, Icon, Notice } from '@/components/ui';
import { radius, sizes, space } from '@/constants/theme';
import { useDoorCamera } from '@/hooks/use-door-camera';
import { usePalette } from '@/hooks/use-palette';
import { useRadioAvailability } from '@/hooks/use-radio-availability';
import type { CameraTrouble } from '@/lib/recorder/camera-trouble';
import { DoorText, useDoorSize } from './door-text';

function CameraNotice({
  openSettings,
  onRetry,
  ...words
}: CameraTrouble & { onRetry: () => void }) {
  const actions = (
    <View style={styles.actions}>
      {openSettings && (
        <Button label="Settings" variant="secondary" compact onPress={openSettings} />
      )}
      <Button label="Retry" variant="secondary" compact onPress={onRetry} />
    </View>
  );
  return <Notice tone="warning" icon="no-photography" {...words} action={actions} />;
}

interface Props {
  withCamera: boolean;
  onCode: (text: string) => void;
}

/** Where the phone goes: the camera's view or the NFC mark, and anything that keeps them from working. */
export function TapTarget({ withCamera, onCode }: Props) {
  const { veil } = usePalette();
  const radio = useRadioAvailability('recorder');
  const camera = useDoorCamera(withCamera);
  const side = useDoorSize('target');
  const radioLack = radio === 'disabled' || (radio === 'missing' && !withCamera) ? radio : null;
  const frame = { width: side, height: side, backgroundColor: veil };

  return (
    <View style={styles.target}>
      {camera.ready && (
        <View role="img" aria-label="Camera" style={[frame, styles.viewfinder]}>
          <CameraView
            facing="front"
            barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
            onBarcodeScanned={({ data }) => onCode(data)}
            onMountError={camera.onFailure}
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
      {!camera.ready && !camera.trouble && !radioLack && (
        <View style={[frame, styles.mark]}>
          <Icon name="contactless" size={side * 0.7} color="onFill" />
        </View>
      )}
      <View>
        <DoorText part="prompt">Tap your phone</DoorText>
        {camera.ready && (
          <DoorText part="hint" variant="strong">
            {radio === 'ready'
              ? 'or show your code to the camera'
              : 'Press “Show code” and hold it up'}
          </DoorText>
        )}
      </View>
      {(radioLack || camera.trouble) && (
        <View style={styles.notices}>
          {radioLack && <TurnOnNfc lack={radioLack} advice="Phones cannot tap until it is on." />}
          {camera.trouble && <CameraNotice {...camera.trouble} onRetry={camera.retry} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, alignItems: 'center', gap: space.xl },
  viewfinder: { borderRadius: radius.sheet, overflow: 'hidden' },
  mark: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
  notices: { alignSelf: 'stretch', maxWidth: sizes.column.narrow, gap: space.sm },
  actions: { gap: space.xs },
});
