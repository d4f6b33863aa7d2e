import { sanitizeFileName } from './fileName';

describe('sanitizeFileName', () => {
  it.each(['Shelf prices', '玉露 お茶', 'Crème brûlée (2)', 'Jam & honey 🍯', 'v1.2'])('keeps %s', (name) => {
    expect(sanitizeFileName(name)).toBe(name);
  });

  it('replaces reserved and control characters with one space', () => {
    expect(sanitizeFileName('A/B\\C: "D"\n<E>?')).toBe('A B C D E');
  });

  it('cannot name a parent directory or a hidden file', () => {
    expect(sanitizeFileName('../../.config')).toBe('config');
  });

  it('drops trailing dots and spaces', () => {
    expect(sanitizeFileName('Jam etc. ')).toBe('Jam etc');
  });

  it('avoids the device names of Windows', () => {
    expect(['CON', 'aux.1', 'Confit'].map(sanitizeFileName)).toEqual(['CON_', 'aux_.1', 'Confit']);
  });

  it('shortens a long name to 160 bytes without splitting a character', () => {
    expect(sanitizeFileName(`a${'🍯'.repeat(100)}`)).toBe(`a${'🍯'.repeat(39)}`);
  });

  it.each(['', ' ', '..', '???'])('uses the app name for %j', (name) => {
    expect(sanitizeFileName(name)).toBe('Peelpress');
  });
});
