import BookOpen from 'lucide-react-native/icons/book-open';
import MessageSquare from 'lucide-react-native/icons/message-square';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { LESSONS } from '../../content/lessons/lessons';
import type { Offer } from '../../services/subscription';
import { findModelProblem } from '../../state/chatActions';
import { Button } from '../../ui/Button';
import { Figure } from '../../ui/Figure';
import { Icon } from '../../ui/Icon';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { Message } from '../../ui/Message';
import { Row, Stack } from '../../ui/Stack';
import { Heading, Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';
import { HelpLink } from '../components/HelpLink';
import { useRuntime } from '../hooks/useRuntime';
import { LegalLinks } from '../legal/LegalLinks';
import { usePaywall } from './usePaywall';

const BENEFITS = [
  {
    glyph: MessageSquare,
    title: 'The coach, at any hour',
    detail: 'In English. He knows your numbers. Nothing you say leaves the phone.',
  },
  {
    glyph: TrendingDown,
    title: 'A plan you can change',
    detail: 'Switch plans and cut the tail, with your streak intact.',
  },
  {
    glyph: BookOpen,
    title: `All ${LESSONS.length} lessons`,
    detail: 'Two minutes each, with one order for the day.',
  },
];

function OfferTerms({ offer }: { offer: Offer }): ReactNode {
  const { formatter, services } = useRuntime();
  const { displayPrice, billingPeriod, trialPeriod } = offer;
  const period =
    billingPeriod.count === 1
      ? `a ${billingPeriod.unit}`
      : `every ${formatter.formatCount(billingPeriod.count, billingPeriod.unit)}`;
  return (
    <View>
      <Text variant="caption" color="muted">
        Caffeine Quit Coach subscription
      </Text>
      <Figure value={displayPrice} unit={period} />
      <Text variant="caption" color="muted">
        {trialPeriod && `Billed after a ${trialPeriod.count}-${trialPeriod.unit} free trial. `}
        Renews until you cancel. Cancel in {services.subscription.displayName}, at least 24 hours
        before the next charge.
      </Text>
    </View>
  );
}

function ModelNotice(): ReactNode {
  const runtime = useRuntime();
  const [isModelMissing, setIsModelMissing] = useState(false);
  useEffect(() => {
    void findModelProblem(runtime).then((problem) => setIsModelMissing(problem !== null));
  }, [runtime]);
  return (
    isModelMissing && (
      <Text variant="caption" color="muted">
        Full coach needs a supported device. No language model is available on this one, so the
        coach answers with written replies, filled in with your figures.
      </Text>
    )
  );
}

export function PaywallContent({ onDecline }: { onDecline(): void }): ReactNode {
  const { offer, isBusy, message, reloadOffer, startPurchase, restorePurchase } = usePaywall();
  return (
    <>
      <Heading variant="display">Get the Sergeant on call</Heading>
      <Stack gap="sm">
        <List label="What you get">
          {BENEFITS.map(({ glyph, ...text }) => (
            <ListRow key={text.title} leading={<Icon glyph={glyph} color="caffeine" />} {...text} />
          ))}
        </List>
        <ModelNotice />
      </Stack>
      {offer && <OfferTerms offer={offer} />}
      <Stack gap="sm">
        <Message {...message} />
        {offer ? (
          <Button
            label={offer.trialPeriod ? 'Start trial' : 'Subscribe'}
            isBusy={isBusy}
            onPress={startPurchase}
          />
        ) : (
          <Button
            label={isBusy ? 'Loading the price' : 'Try again'}
            isBusy={isBusy}
            onPress={reloadOffer}
          />
        )}
        <Button label="Continue without subscribing" variant="secondary" onPress={onDecline} />
        <Text variant="caption" color="muted" isCentered>
          Logging, your streak, Panic and Progress are always free.
        </Text>
        <View>
          <Row isSpread isWrapping>
            <TextButton label="Restore" onPress={restorePurchase} />
            <LegalLinks />
          </Row>
          <HelpLink />
        </View>
      </Stack>
    </>
  );
}
