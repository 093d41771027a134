import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { composeVerdict } from '../../content/verdict';
import { computeCrashScore } from '../../domain/crashScore';
import { ADULT_DAILY_LIMIT_MG } from '../../domain/doseNotices';
import { Button } from '../../ui/Button';
import { Phrase, Value } from '../../ui/Figure';
import { Legend } from '../../ui/Legend';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { Meter } from '../../ui/Meter';
import { Quote } from '../../ui/Quote';
import { Screen } from '../../ui/Screen';
import { Row, Stack } from '../../ui/Stack';
import { Heading, Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { MgValue } from '../components/MgValue';
import { useFormatter } from '../hooks/useRuntime';
import type { RootScreenProps } from '../navigation/routes';

const HIGH_SCORE = 50;
const WEEKS_PER_YEAR = 52;

export function CrashScoreScreen({ navigation, route }: RootScreenProps<'CrashScore'>): ReactNode {
  const { answers } = route.params;
  const formatter = useFormatter();
  const result = computeCrashScore(answers);
  const { score, points } = result;
  const parts = [
    { label: `Cans ${points.cans}`, weight: points.cans, color: 'action' },
    { label: `Sleep ${points.sleep}`, weight: points.sleep, color: 'danger' },
    { label: `Mornings ${points.mornings}`, weight: points.mornings, color: 'text' },
  ] as const;
  const price = formatter.formatMoney(answers.pricePerCan, answers.currency);

  return (
    <Screen
      onBack={navigation.goBack}
      contentContainerStyle={styles.content}
      footer={
        <Button
          label="Choose your quit"
          onPress={() => navigation.navigate('QuitChoice', { answers })}
        />
      }
    >
      <View>
        <Heading variant="body" color="muted">
          Your Crash Score
        </Heading>
        <Phrase label={`Crash Score ${score} out of 100`}>
          <Row style={styles.score}>
            <Text variant="hero" color={score >= HIGH_SCORE ? 'danger' : 'caffeine'}>
              {score}
            </Text>
            <Text variant="figure" color="muted">
              / 100
            </Text>
          </Row>
        </Phrase>
        <Stack>
          <Meter segments={[...parts, { weight: 100 - score, color: 'line' }]} />
          <Legend items={parts} />
        </Stack>
      </View>
      <Quote text={composeVerdict(answers, result, formatter)} />
      <List label="What the habit costs">
        <ListRow
          title="Money"
          detail={`${formatter.formatCans(answers.baselineCans)} at ${price}, every day`}
          value={
            <Value
              value={formatter.formatMoney(Math.round(result.yearlyCost), answers.currency)}
              unit="a year"
            />
          }
        />
        <ListRow
          title="Caffeine"
          detail={`The adult guideline is ${ADULT_DAILY_LIMIT_MG} mg`}
          value={<MgValue caffeineMg={result.dailyMg} unit="mg a day" />}
        />
        <ListRow
          title="Still in you at bedtime"
          detail={`Estimate for ${formatter.formatTimeOfDay(answers.bedtime)}`}
          value={<MgValue caffeineMg={result.bedtimeMg} />}
        />
        <ListRow
          title="Wrecked mornings"
          detail={`${answers.wreckedMornings} a week`}
          value={<Value value={String(answers.wreckedMornings * WEEKS_PER_YEAR)} unit="a year" />}
        />
      </List>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, paddingTop: SPACING.xs },
  score: { alignItems: 'baseline' },
});
