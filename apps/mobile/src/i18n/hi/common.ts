import type { Translation } from '../translation';

export const common: Translation['common'] = {
  appName: 'स्मार्ट गैस मीटर',
  back: 'वापस',
  cancel: 'रद्द करें',
  close: 'बंद करें',
  copied: 'कॉपी हो गया',
  done: 'ठीक है',
  loading: 'लोड हो रहा है',
  privacyPolicy: 'प्राइवेसी पॉलिसी',
  tryAgain: 'फिर कोशिश करें',
  noConnection: 'इंटरनेट नहीं है',
  lastUpdated: 'आख़िरी अपडेट: {{age}}',
  offlineSince: 'इंटरनेट नहीं है · आख़िरी अपडेट: {{age}}',
  staleSince: 'रिफ़्रेश नहीं हुआ · आख़िरी अपडेट: {{age}}',
  scm: 'SCM',
  scmAmount: '{{scm}} SCM',
  tokenSpoken: 'टोकन {{digits}}',
  minutes_one: '{{count}} मिनट',
  minutes_other: '{{count}} मिनट',
  age: {
    now: 'अभी-अभी',
    minutes_one: '{{count}} मिनट पहले',
    minutes_other: '{{count}} मिनट पहले',
    hours_one: '{{count}} घंटा पहले',
    hours_other: '{{count}} घंटे पहले',
  },
  formats: {
    date: 'D\u00a0MMMM YYYY',
    time: 'A h:mm\u00a0[बजे]',
    dateTime: 'D\u00a0MMMM YYYY, A h:mm\u00a0[बजे]',
  },
  step: {
    done: 'हो गया',
    active: 'चल रहा है',
    ahead: 'अभी बाकी',
    failed: 'नहीं हुआ',
  },
  failure: {
    line: '{{title}}। {{message}}',
    signedOut: 'आप साइन आउट हो गए हैं। फिर से साइन इन करें।',
    offline: {
      title: 'इंटरनेट नहीं है',
      message: 'अपना मोबाइल डेटा या वाई-फ़ाई जाँचें।',
    },
    timeout: {
      title: 'बहुत देर लग रही है',
      message: 'शायद सिग्नल कमज़ोर है। फिर कोशिश करें।',
    },
    fault: {
      title: 'हमारी तरफ़ से कुछ गड़बड़ हुई',
      message: 'थोड़ी देर में फिर कोशिश करें।',
    },
    tooManyTries: {
      title: 'बहुत बार कोशिश हो चुकी है',
      message: '{{wait}} रुककर फिर कोशिश करें।',
    },
    meterRemoved: {
      title: 'यह मीटर अब सेवा में नहीं है',
      message: 'नए मीटर के लिए गैस कंपनी से बात करें।',
    },
    notFound: {
      title: 'यह हमें नहीं मिला',
      message: 'शायद इसे आपके अकाउंट से हटा दिया गया है।',
    },
    refused: {
      title: 'यह स्वीकार नहीं हुआ',
      message: 'जानकारी जाँचकर फिर कोशिश करें।',
    },
  },
  crash: {
    title: 'यह स्क्रीन रुक गई है',
    message: 'आपके पेमेंट और रिचार्ज सुरक्षित हैं।',
    reload: 'फिर लोड करें',
  },
};
