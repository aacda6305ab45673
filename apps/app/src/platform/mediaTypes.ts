const MEDIA_TYPES: Record<string, { mimeType: string; UTI: string }> = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  png: { mimeType: 'image/png', UTI: 'public.png' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

export const mediaTypeOf = (path: string) => MEDIA_TYPES[path.slice(path.lastIndexOf('.') + 1)];

export const fileNameOf = (path: string): string => path.slice(path.lastIndexOf('/') + 1);
