import { runScenarios } from './support/runScenarios';

void runScenarios({
  namePrefix: process.argv[2],
  variants: [{ device: 'phone', theme: 'dark', language: 'en' }],
  onCapture: async () => undefined,
});
