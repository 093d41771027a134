import type { FeatureExtractor } from '../../src/coach/classifier/features';

export interface TrainingSettings {
  epochCount: number;
  /** The initial step size. It decays linearly to zero. */
  learningRate: number;
  /** The probability that a feature is omitted from one training step. */
  dropoutRate: number;
  /** A feature that occurs in fewer examples is ignored. */
  minFeatureCount: number;
  /** How many of the largest weights are kept. Each adds 4 to 8 bytes to the file. */
  maxWeightCount: number;
}

export interface ModelDefinition<Label extends string = string> {
  labels: readonly Label[];
  /** Holds one LABEL.txt for each label. Relative to the project root, like `weightsPath`. */
  trainingDirectory: string;
  /** Further files of messages for a label, read after its LABEL.txt. */
  extraTrainingPaths?: Partial<Record<Label, readonly string[]>>;
  weightsPath: string;
  /** Must avoid Math.log, Math.exp and Math.pow, whose results vary by platform. */
  extractFeatures: FeatureExtractor;
  settings: TrainingSettings;
}
