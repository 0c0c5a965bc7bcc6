// Android's native date dialog. A test gives it the day that the artist would choose.
const dialog = { open: jest.fn(), dismiss: jest.fn() };

const chooseDayNext = (day) =>
  dialog.open.mockResolvedValueOnce({ action: 'dateSetAction', timestamp: day.getTime() });

module.exports = { __esModule: true, default: dialog, chooseDayNext };
