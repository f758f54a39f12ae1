import { printAsync } from 'expo-print';
import { printer } from './printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

it('prints on US Letter with half-inch margins', async () => {
  await printer.printHtml('<p></p>');

  expect(printAsync).toHaveBeenLastCalledWith({
    html: '<p></p>',
    width: 612,
    height: 792,
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
  });
});

it('resolves when the user closes the print dialog', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(printer.printHtml('')).resolves.toBeUndefined();
});

it('rejects when the document does not render', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PDF_NOT_RENDERED' });

  await expect(printer.printHtml('')).rejects.toEqual({ code: 'ERR_PDF_NOT_RENDERED' });
});
