import { readdirSync } from 'node:fs';
import { compareLists } from './compareLists';
import { listExpoModules } from './expoCommands';

const EXPECTED_SWIFT_CLASSES = ['CloudZoneModule', 'CoachModelModule', 'DeviceSystemModule'];
const EXPECTED_KOTLIN_CLASSES = [
  'expo.modules.devicesystem.DeviceSystemModule',
  'expo.modules.healthrationale.HealthRationalePackage',
];

export function checkAutolinking(): string[] {
  const localModuleNames = readdirSync('modules');
  const swiftClasses = listExpoModules('apple')
    .filter(({ packageName }) => localModuleNames.includes(packageName))
    .flatMap(({ modules = [] }) => modules.map((module) => module.class));
  const kotlinClasses = listExpoModules('android')
    .filter(({ packageName }) => localModuleNames.includes(packageName))
    .flatMap(({ projects = [] }) => projects)
    .flatMap(({ modules, packages }) => [
      ...modules.map(({ classifier }) => classifier),
      ...packages,
    ]);
  return [
    ...compareLists('autolinked Swift class', swiftClasses, EXPECTED_SWIFT_CLASSES),
    ...compareLists('autolinked Kotlin class', kotlinClasses, EXPECTED_KOTLIN_CLASSES),
  ];
}
