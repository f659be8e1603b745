import '@expo/metro-runtime';
import './global.css';

import { renderPanel } from './panel/renderPanel';
import { PHONE_PAGE_QUERY } from './phone/launchOptions';
import { launchPhone } from './phone/launchPhone';

if (location.search === PHONE_PAGE_QUERY) {
  window.launchPhone = launchPhone;
} else {
  renderPanel();
}
