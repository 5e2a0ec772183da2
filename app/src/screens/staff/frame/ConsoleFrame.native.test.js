import { fireEvent, render, screen } from '@testing-library/react-native';
import { ApiError } from '../../../services/ApiError';
import { client } from '../../../services/client';
import { useSession } from '../../../session/session';
import { ConsoleFrame } from './ConsoleFrame';

jest.mock('../../../services/client', () => ({ client: { request: jest.fn() } }));
jest.mock('../../../realtime/socket');
jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));

test('a console page opens in a WebView with a one-time code, once there is a link', async () => {
  useSession.setState({ user: { staff: true }, company: { name: 'Nordkapp Shipping' } });
  client.request.mockRejectedValueOnce(ApiError.local('offline')).mockResolvedValue({ code: 'once' });
  render(
    <ConsoleFrame route={{ name: 'StaffDispute', params: { id: '42' } }} navigation={{ canGoBack: () => true }} />,
  );

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));
  const webView = await screen.findByLabelText('Staff Console');
  expect(webView.props.source.uri).toMatch(/\/staff\/disputes\/42#code=once$/);
});
