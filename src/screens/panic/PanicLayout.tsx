import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { Row } from '../../ui/Stack';
import { Heading } from '../../ui/Text';
import { HelpLink } from '../components/HelpLink';

interface PanicLayoutProps {
  onClose(): void;
  footer: ReactNode;
  children: ReactNode;
}

export function PanicLayout({ onClose, footer, children }: PanicLayoutProps): ReactNode {
  return (
    <Screen
      footer={
        <>
          {footer}
          <HelpLink isCentered />
        </>
      }
    >
      <Row isSpread>
        <Heading>Hold the line</Heading>
        <IconButton label="Close" icon={X} onPress={onClose} />
      </Row>
      {children}
    </Screen>
  );
}
