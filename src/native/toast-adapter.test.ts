import { toast } from 'burnt';

import { createToastAdapter } from './toast-adapter';

jest.mock('burnt', () => ({ toast: jest.fn() }));

it('puts the whole message in the title, which is all that Android shows', () => {
  createToastAdapter().showSuccess('Dose marked taken');

  expect(toast).toHaveBeenCalledWith({ title: 'Dose marked taken', preset: 'done', duration: 2 });
});
