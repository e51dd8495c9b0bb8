import { invoicePdf } from './invoicePdf';

// A failure ends this process, which the printer reports and then replaces.
process.on('message', (facts: Parameters<typeof invoicePdf>) => {
  void invoicePdf(...facts).then(pdf => process.send?.(pdf));
});
