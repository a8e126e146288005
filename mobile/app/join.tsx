import { INVITE_CODE_LENGTH } from '@tallyshift/core';
import { Platform } from 'react-native';
import { Form, FormEnd, MaskedField, Screen } from '@/components/ui';
import { useJoinForm } from '@/hooks/use-entrance-forms';

const HALF = Array<RegExp>(INVITE_CODE_LENGTH / 2).fill(/[A-Za-z0-9]/);
const MASK = [...HALF, '-', ...HALF];

export default function Join() {
  const form = useJoinForm();
  const code = form.field('code');
  return (
    <Screen
      title="Enter an invite code"
      subtitle="It links this account to your place on the team."
      back="/welcome"
      width="narrow"
    >
      <Form onSubmit={form.submit}>
        <MaskedField
          label="Invite code"
          hint="No code yet? Ask the owner to invite you from Team."
          mask={MASK}
          autoFocus
          autoCapitalize="characters"
          // Latin letters in any language, and no suggestions, which double upper-cased letters on Android.
          keyboardType={Platform.select({ ios: 'ascii-capable', android: 'visible-password' })}
          enterKeyHint="go"
          {...code}
          value={code.value.toUpperCase()}
        />
        <FormEnd form={form} label="Join" guarded={false} />
      </Form>
    </Screen>
  );
}
