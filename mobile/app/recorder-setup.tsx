import { PinField } from '@/components/recorder/pin-field';
import {
  Form,
  FormEnd,
  Notice,
  RowGroup,
  Screen,
  SwitchRow,
  Text,
  TextField,
} from '@/components/ui';
import { useRecorderSetup } from '@/hooks/use-recorder-setup';
import { appAddress } from '@/lib/addresses';
import { COMMON_RULES, RULE_WORDS } from '@/lib/time/pay-rule-words';

const BREAK = RULE_WORDS.autoBreak;

export default function SetUpRecorder() {
  const { form, hasPin, camera, cameraOnly, chooseCamera, breakOffer } = useRecorderSetup();
  return (
    <Screen
      title="Recorder mode"
      back="/more"
      footer={<FormEnd form={form} label="Start recorder" guarded={false} />}
    >
      <Text color="muted">
        Leave this device at the entrance, and staff clock in and out by holding their phone to it.
        Starting signs you out here, so that nobody can reach your account from it.
      </Text>
      {!hasPin && (
        <Notice
          tone="info"
          title="Is this your own device?"
          detail={`Use the one that stays at the door instead. Get the app there from ${appAddress}, sign in, and choose Recorder mode in More.`}
        />
      )}
      <Form onSubmit={form.submit}>
        <TextField label="Name" hint="Where it stands." {...form.field('name')} />
        <PinField
          label="PIN"
          hint={
            hasPin
              ? 'Your company’s 4-digit recorder PIN. You need it again to leave.'
              : 'Choose 4 digits. You need them to leave recorder mode and to add more recorders.'
          }
          // A new PIN is shown, since a slip of the finger would lock its owner out.
          secureTextEntry={hasPin}
          {...form.field('pin')}
        />
      </Form>
      <RowGroup
        footnote={
          cameraOnly
            ? 'This device cannot receive NFC, so it reads the code on each phone instead.'
            : 'For phones without NFC. A picture of a code works for two minutes, so a colleague could use it.'
        }
      >
        <SwitchRow
          label="Read codes with the camera"
          icon="qr-code-scanner"
          value={camera}
          disabled={cameraOnly}
          onChange={chooseCamera}
        />
      </RowGroup>
      {breakOffer && (
        <RowGroup footnote={`${BREAK.purpose} You can change it in More.`}>
          <SwitchRow
            label={BREAK.label}
            icon={BREAK.icon}
            detail={`${BREAK.show(COMMON_RULES)}, from today`}
            {...breakOffer}
          />
        </RowGroup>
      )}
    </Screen>
  );
}
