import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CanLog } from '../../domain/logs';
import type { QuizAnswers } from '../../domain/profile';

export type TabParams = {
  Today: undefined;
  Plan: undefined;
  Coach: undefined;
  Lessons: undefined;
  Me: undefined;
};

export type RootParams = {
  Welcome: undefined;
  Quiz: undefined;
  CrashScore: { answers: QuizAnswers };
  QuitChoice: { answers: QuizAnswers };
  FirstPaywall: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** `log` is the log to edit. `cravingId` is the craving that led here, to tag with a trigger. */
  Log: { log?: CanLog; cravingId?: string } | undefined;
  Panic: undefined;
  Progress: undefined;
  Lesson: { lessonId: string };
  Paywall: undefined;
  Help: undefined;
  Legal: { document: 'privacy' | 'terms' };
};

export type RootScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<
  RootParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootParams {}
  }
}
