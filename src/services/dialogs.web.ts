// Questions, in the browser's dialog element.
import { hue } from '../constants/tokens';
import type { Dialogs } from '../types/device';

const element = <Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
): HTMLElementTagNameMap[Tag] =>
  Object.assign(document.createElement(tag), properties);

export const dialogs: Dialogs = {
  confirm: ({ title, message, yes, no, destructive }) =>
    new Promise(answer => {
      const agree = element('button', { textContent: yes, value: 'yes' });
      agree.style.background = destructive ? hue.danger : hue.accent;
      agree.style.color = hue.onFill;
      const form = element('form', { method: 'dialog' });
      form.append(
        element('h2', { textContent: title }),
        element('p', { textContent: message }),
        element('button', { textContent: no }),
        agree,
      );
      const dialog = element('dialog', {
        role: 'alertdialog',
        ariaLabel: title,
      });
      dialog.onclose = () => {
        dialog.remove();
        answer(dialog.returnValue === 'yes');
      };
      dialog.append(form);
      document.body.append(dialog);
      dialog.showModal();
    }),
};
