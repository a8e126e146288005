import { CodeEntrance } from '@/components/mail/code-entrance';

export default function ForgottenPassword() {
  return <CodeEntrance title="Forgot password" resetsPassword />;
}
