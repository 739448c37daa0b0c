export default {
  address: 'Web address',
  addressPlaceholder: 'example.com',
  invalidAddress: 'Enter a web address such as example.com. Only http and https pages can open.',
  open: 'Open',
  paste: 'Paste address',
  loading: 'Loading the page',
  empty: {
    title: 'Print part of a web page',
    message: 'Open a page, scroll and zoom to the part that you want, then capture it.',
  },
  failure: {
    title: 'The page did not open',
    network: 'Check the address and your connection, then try again.',
    status: 'The site answered with error {{statusCode}}. Check the address, or try again later.',
  },
  capture: 'Capture',
  addCapture: 'Add to strip',
  captures: 'Captured parts: {{captureCount}}',
  capturesHint: 'Scroll on to add the next part',
  removeLast: 'Remove last',
  removeAll: 'Remove all',
};
