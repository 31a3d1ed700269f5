import type { BrowserContext } from '@playwright/test';

// Chromium logs this for every failed request, including those that the apps expect and handle.
const FAILED_REQUEST_MESSAGE_PREFIX = 'Failed to load resource';
const FAILING_CONSOLE_TYPES = ['error', 'warning'];
const API_RESOURCE_TYPES = ['fetch', 'xhr'];

/**
 * Returns a list that receives each console error or warning, uncaught exception, 500 response,
 * missing asset, and request to an origin outside `allowedOrigins`.
 */
export function collectBrowserErrors(context: BrowserContext, allowedOrigins: string[]): string[] {
  const errors: string[] = [];
  context.on('console', message => {
    const isFailedRequest = message.text().startsWith(FAILED_REQUEST_MESSAGE_PREFIX);
    if (FAILING_CONSOLE_TYPES.includes(message.type()) && !isFailedRequest) {
      errors.push(`Console ${message.type()}: ${message.text()}`);
    }
  });
  context.on('weberror', webError => errors.push(`Uncaught ${webError.error().stack}`));
  context.on('request', request => {
    const { protocol, origin } = new URL(request.url());
    if (protocol.startsWith('http') && !allowedOrigins.includes(origin)) {
      errors.push(`Request to another origin: ${request.url()}`);
    }
  });
  context.on('response', response => {
    const isAsset = !API_RESOURCE_TYPES.includes(response.request().resourceType());
    if (response.status() === 500 || (isAsset && response.status() === 404)) {
      errors.push(`Status ${response.status()} from ${response.url()}`);
    }
  });
  return errors;
}
