import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { Message } from '../../ui/Message';
import { ModalSheet } from '../../ui/Sheet';
import { Row } from '../../ui/Stack';
import { useAsyncAction } from '../hooks/useAsyncAction';

interface FormSheetProps<Value> {
  title: string;
  submitLabel?: string;
  /** The validated form. Null while a field has an error. */
  value: Value | null;
  /** Closing asks first while this is true. */
  isDirty?: boolean;
  /** The sheet closes once this resolves. It stays open, with an error, when this rejects. */
  onSubmit(value: Value): Promise<unknown>;
  onClose(): void;
  /** Field errors are shown only once the user has tried to submit. */
  children: ReactNode | ((showsErrors: boolean) => ReactNode);
}

export function FormSheet<Value>({
  title,
  submitLabel = 'Save',
  value,
  isDirty = false,
  onSubmit,
  onClose,
  children,
}: FormSheetProps<Value>): ReactNode {
  const [showsErrors, setShowsErrors] = useState(false);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const submit = useAsyncAction(async () => {
    setShowsErrors(true);
    if (value === null) return;
    await onSubmit(value);
    onClose();
  });

  const footer = isConfirmingClose ? (
    <>
      <Message tone="info" text="Close without saving your changes?" />
      <Row isWrapping>
        <Button label="Discard" variant="secondary" isInRow onPress={onClose} />
        <Button label="Keep editing" isInRow onPress={() => setIsConfirmingClose(false)} />
      </Row>
    </>
  ) : (
    <>
      <Message text={showsErrors && value === null ? 'Check the marked fields.' : submit.error} />
      <Button label={submitLabel} onPress={submit.runAction} />
    </>
  );

  return (
    <ModalSheet
      title={title}
      footer={footer}
      onClose={isDirty ? () => setIsConfirmingClose(true) : onClose}
    >
      {typeof children === 'function' ? children(showsErrors) : children}
    </ModalSheet>
  );
}
