import { CodeEntrance } from '@/components/mail/code-entrance';

export default function CodeSignIn() {
  return <CodeEntrance title="Sign in with a code" />;
}
