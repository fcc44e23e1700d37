declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}

// The package ships types for its barrel only, and the barrel adds 200 KB (gzip) to the bundle.
declare module '@tamagui/lucide-icons/icons/*' {
  export * from '@tamagui/lucide-icons';
}
