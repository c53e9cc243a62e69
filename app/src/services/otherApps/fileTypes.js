const TYPES = {
  csv: {mimeType: 'text/csv', UTI: 'public.comma-separated-values-text'},
  ics: {mimeType: 'text/calendar', UTI: 'com.apple.ical.ics'},
  png: {mimeType: 'image/png', UTI: 'public.png'},
};

export const typeOfFile = name => TYPES[name.split('.').pop()];
