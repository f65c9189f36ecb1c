import { expect, it, jest } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { viewerServices } from '../../platform/phone/viewer';
import { ServicesContext } from '../../src/hooks/useServices';
import { i18n } from '../../src/i18n';
import { FileView } from '../../src/screens/library/FileView';

it('shows a kept PDF through react-native-pdf, and offers another app if it cannot', async () => {
  const onShare = jest.fn();
  render(
    <I18nextProvider i18n={i18n}>
      <ServicesContext value={viewerServices()}>
        <FileView uri="file:///documents/label" label="Weedaway" mimeType="application/pdf" onShare={onShare} />
      </ServicesContext>
    </I18nextProvider>,
  );
  const pdf = () => screen.UNSAFE_getByType('Pdf').props;
  await act(async () => pdf().onPageChanged(2, 7));
  expect(screen.getByText('Page 2 of 7')).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText('Zoom in'));
  expect(pdf()).toMatchObject({ source: { uri: 'file:///documents/label' }, scale: 1.5 });

  await act(async () => pdf().onError(new Error('Password required')));
  fireEvent.press(screen.getByLabelText('Open in another app'));
  expect(onShare).toHaveBeenCalled();
});
