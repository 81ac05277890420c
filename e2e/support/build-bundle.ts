import type { FullConfig } from '@playwright/test';

/** Makes Metro build the page's bundle once, so that no test spends its timeout on the build. */
export default async function buildBundle({ projects }: FullConfig): Promise<void> {
  const baseUrl = projects[0]!.use.baseURL!;
  const html = await (await fetch(baseUrl)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)![1]!;
  const response = await fetch(new URL(bundlePath, baseUrl));
  const body = await response.text();
  if (!response.ok) throw new Error(`Metro answered ${response.status} for the bundle: ${body}`);
}
