import { router, type Href } from 'expo-router';
import type { DocumentLink } from '@/src/domain/documentLink';

/** `fallback` is for a screen that was opened by a link and has no history. */
export function goBack(fallback: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

export function openTab(href: '/' | '/clock' | '/documents'): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(href);
}

export function openDocument(link: DocumentLink): void {
  router.navigate({ pathname: '/document/[id]', params: link });
}
