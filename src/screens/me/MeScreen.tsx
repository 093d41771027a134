import type { ReactNode } from 'react';
import { Columns } from '../../ui/Columns';
import { Row } from '../../ui/Stack';
import { Heading } from '../../ui/Text';
import { HelpLink } from '../components/HelpLink';
import { LegalLinks } from '../legal/LegalLinks';
import { TabScreen } from '../navigation/TabScreen';
import { DataSection } from './DataSection';
import { HealthFlagSection } from './HealthFlagSection';
import { QuitSection } from './QuitSection';
import { ReminderSection } from './ReminderSection';
import { SubscriptionSection } from './SubscriptionSection';
import { SyncSection } from './SyncSection';

export function MeScreen(): ReactNode {
  return (
    <TabScreen>
      <Row isSpread isWrapping>
        <Heading variant="display">Me</Heading>
        <HelpLink isCentered />
      </Row>
      <Columns
        left={
          <>
            <QuitSection />
            <ReminderSection />
            <SyncSection />
            <SubscriptionSection />
          </>
        }
        right={
          <>
            <HealthFlagSection />
            <DataSection />
            <Row gap="xl" isWrapping>
              <LegalLinks />
            </Row>
          </>
        }
      />
    </TabScreen>
  );
}
