import type { ReactNode } from 'react';
import { Button, Column, Notice, Row, space, Text } from '@/ui';

export function Lead({ heading, text }: { heading?: string; text: string }): ReactNode {
  return (
    <Column gap="xs" style={{ paddingVertical: space.sm }}>
      {heading ? (
        <Text variant="title" heading={2}>
          {heading}
        </Text>
      ) : null}
      <Text tone="muted">{text}</Text>
    </Column>
  );
}

interface SubmitButtonProps {
  label: string;
  submission: { submit: () => void; sending: boolean; failure: string | undefined };
  danger?: boolean;
}

/** A form's main button, under the reason why it last failed. */
export function SubmitButton({ label, submission, danger }: SubmitButtonProps): ReactNode {
  return (
    <>
      {submission.failure ? <Notice tone="bad" message={submission.failure} /> : null}
      <Button
        label={label}
        variant={danger ? 'danger' : 'primary'}
        loading={submission.sending}
        onPress={submission.submit}
      />
    </>
  );
}

export function OtherWay({
  question,
  label,
  onPress,
}: {
  question: string;
  label: string;
  onPress: () => void;
}): ReactNode {
  return (
    <Row wrap gap="none" justify="center">
      <Text variant="caption" tone="muted">
        {question}
      </Text>
      <Button compact variant="plain" label={label} onPress={onPress} />
    </Row>
  );
}
