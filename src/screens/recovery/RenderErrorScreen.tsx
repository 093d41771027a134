import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Button } from '../../ui/Button';
import { Message } from '../../ui/Message';
import { Screen } from '../../ui/Screen';
import { Heading } from '../../ui/Text';
import { DataSection } from '../me/DataSection';

/** Replaces the navigator after a screen throws. */
export function RenderErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Screen footer={<Button label="Try again" onPress={resetErrorBoundary} />}>
      <Heading variant="display">That screen broke</Heading>
      <Message
        tone="info"
        text="Everything you saved is still on this device. Try again, or export it first."
      />
      <DataSection onDeleted={resetErrorBoundary} />
    </Screen>
  );
}
