import { useState, type ReactElement } from 'react';

interface CopyRowProps {
  text: string;
  caption: string;
}

export function CopyRow({ text, caption }: CopyRowProps): ReactElement {
  const [copiedText, setCopiedText] = useState<string | null>(null);

  async function copyText(): Promise<void> {
    await navigator.clipboard.writeText(text);
    setCopiedText(text);
  }

  return (
    <button
      className="panel-row"
      title="Copy"
      onClick={() => void copyText()}
      onBlur={() => setCopiedText(null)}
    >
      <span>{text}</span>
      <small>{copiedText === text ? 'Copied' : caption}</small>
    </button>
  );
}
