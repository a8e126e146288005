import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { Button } from './button';

interface Props {
  label: string;
  text: string;
  variant: 'primary' | 'secondary';
}

/** Says "Copied" until it has another text to copy. */
export function CopyButton({ label, text, variant }: Props) {
  const [copied, setCopied] = useState<string>();
  return (
    <Button
      label={copied === text ? 'Copied' : label}
      icon={copied === text ? 'check' : 'content-copy'}
      variant={variant}
      onPress={() => setStringAsync(text).then((done) => done && setCopied(text))}
    />
  );
}
