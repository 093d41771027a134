import type { ReactNode } from 'react';
import { Button, type ButtonProps } from './Button';
import { ModalSheet } from './Sheet';
import { Row } from './Stack';

interface DialogProps {
  title: string;
  confirm: ButtonProps;
  cancelLabel?: string;
  onCancel(): void;
  children: ReactNode;
}

/** Asks before an action that cannot be undone. */
export function Dialog({
  title,
  confirm,
  cancelLabel = 'Cancel',
  onCancel,
  children,
}: DialogProps): ReactNode {
  return (
    <ModalSheet
      title={title}
      onClose={onCancel}
      footer={
        <Row isWrapping>
          <Button label={cancelLabel} variant="secondary" isInRow onPress={onCancel} />
          <Button isInRow {...confirm} />
        </Row>
      }
    >
      {children}
    </ModalSheet>
  );
}
