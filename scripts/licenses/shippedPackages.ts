import { dependencies } from '../../package.json';
import { exportProductionBundles } from '../support/productionBundles';

const PACKAGE_DIRECTORY_PATTERN = /node_modules\/(.*node_modules\/)?(@[^/]+\/)?[^/]+/;

/**
 * Returns the directories of the packages in the production bundles, and of the direct dependencies, some of which have
 * only native code. The lockfile cannot tell, because Expo's and React Native's build tools are production dependencies.
 */
export function listShippedPackages(): string[] {
  const modulePaths = Object.values(exportProductionBundles(['--no-bytecode', '--no-minify'])).flat();
  const bundledDirectories = modulePaths.flatMap((path) => PACKAGE_DIRECTORY_PATTERN.exec(path)?.[0] ?? []);
  const directDirectories = Object.keys(dependencies).map((name) => `node_modules/${name}`);
  return [...new Set([...bundledDirectories, ...directDirectories])].sort();
}
