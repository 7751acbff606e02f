import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

interface SourceMap {
  sources: string[];
  sourcesContent: (string | null)[];
}

export interface BundledModule {
  /** Relative to the project's root. */
  modulePath: string;
  content: string;
}

interface Bundle {
  bytecodePath: string;
  modules: BundledModule[];
}

/** Reads one platform's bundle from the output of `expo export --source-maps`. */
export function readBundle(exportDirectory: string, platform: string): Bundle {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  const [bytecodeName] = readdirSync(bundleDirectory).filter((name) => name.endsWith('.hbc'));
  const bytecodePath = path.join(bundleDirectory, bytecodeName);
  const sourceMap: SourceMap = JSON.parse(readFileSync(`${bytecodePath}.map`, 'utf8'));
  const modules = sourceMap.sources.map((source, index) => ({
    modulePath: source.replace(/^\//, ''),
    content: sourceMap.sourcesContent[index] ?? '',
  }));
  return { bytecodePath, modules };
}
