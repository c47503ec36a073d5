// Runs before the app, and in any browser, so it keeps to the oldest JavaScript.
/* eslint-disable no-var */
(function () {
  var UPDATE =
    'Update it, or open this link on another device. The app needs iOS 15.4, Chrome 97, Firefox 104 or later.';
  var ALLOW =
    'The app keeps your ratings on this device. Allow cookies and site data in the browser’s settings, then reload this page. On an iPhone, turn off Block All Cookies in Safari’s settings.';

  function say(title, advice) {
    var splash = document.getElementById('splash');
    if (!splash) return;
    splash.children[0].textContent = title;
    splash.children[1].textContent = advice;
  }

  function canStore() {
    try {
      return Boolean(window.localStorage && window.indexedDB);
    } catch (_blocked) {
      return false;
    }
  }

  function onError(event) {
    // A chat app's browser adds scripts of its own, which the page's security policy refuses.
    if (String(event.target.src).indexOf(location.origin + '/scripts/') !== 0) return;
    say('No connection', 'The app has not arrived. Find a signal, then reload this page.');
  }

  // These two are the newest features that the app uses.
  var isTooOld = !window.BroadcastChannel || !Array.prototype.findLastIndex;
  if (!isTooOld && canStore()) return window.addEventListener('error', onError, true);

  if (isTooOld) say('This browser is too old', UPDATE);
  else say('This browser blocks storage', ALLOW);
  // The app's scripts are then neither fetched nor run.
  window.stop();
})();
