import type { NextConfig } from 'next';
import { PHASE_DEVELOPMENT_SERVER } from 'next/constants';

import { BASE_PATH } from './src/lib/paths';

const commonConfig: NextConfig = {
  basePath: BASE_PATH,
  trailingSlash: true,
  images: { unoptimized: true },
  transpilePackages: ['@beatline/api-client'],
  // `npm run lint` checks the types.
  typescript: { ignoreBuildErrors: true },
  agentRules: false,
  experimental: { agentUpgrade: false },
};

export default function createConfig(phase: string): NextConfig {
  if (phase !== PHASE_DEVELOPMENT_SERVER) {
    return { ...commonConfig, output: 'export' };
  }

  // In production the API serves the export. The proxy gives development the same single origin.
  const apiUrl = process.env.API_URL ?? 'http://127.0.0.1:8000';
  return {
    ...commonConfig,
    allowedDevOrigins: ['127.0.0.1'],
    devIndicators: false,
    skipTrailingSlashRedirect: true,
    redirects: async () => [
      { source: '/', destination: `${BASE_PATH}/`, basePath: false, permanent: false },
    ],
    rewrites: async () => [
      {
        source: `/:path((?!${BASE_PATH.slice(1)}(?:/|$)|_).+)`,
        destination: `${apiUrl}/:path`,
        basePath: false,
      },
    ],
  };
}
