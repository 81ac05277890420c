/** Packages that are evaluated on first use, so that a headless start sounds without them. */

/* eslint-disable @typescript-eslint/no-require-imports */

export function loadAudio() {
  return require('expo-audio') as typeof import('expo-audio');
}

export function loadDocumentPicker() {
  return require('expo-document-picker') as typeof import('expo-document-picker');
}

export function loadFileSystem() {
  return require('expo-file-system') as typeof import('expo-file-system');
}

export function loadNotifications() {
  return require('expo-notifications') as typeof import('expo-notifications');
}

export function loadSharing() {
  return require('expo-sharing') as typeof import('expo-sharing');
}
