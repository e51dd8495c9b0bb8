import { CODE_LIFE_MINUTES } from '@smart-gas-meter/domain/wire/account';
import type { Templates } from '../../kinds';

const CODE_ADVICE = `यह ${CODE_LIFE_MINUTES} मिनट तक चलेगा। इसे किसी को न बताएँ।`;

export const days = (count: number) =>
  count === 0 ? '1 दिन से कम' : `लगभग ${count} दिन`;

export const templates: Templates = {
  SignInCode: ({ code, supplier }) => ({
    subject: `आपका ${supplier} कोड`,
    text: `${code} ${supplier} में साइन इन करने का कोड है। ${CODE_ADVICE}`,
  }),
  LinkCode: ({ code, serial, supplier }) => ({
    subject: `आपका ${supplier} कोड`,
    text: `${code} आपके मीटर ${serial} को ${supplier} अकाउंट से जोड़ने का कोड है। ${CODE_ADVICE}`,
  }),
  DeleteAccountCode: ({ code, supplier }) => ({
    subject: `आपका ${supplier} कोड`,
    text: `${code} आपका ${supplier} अकाउंट डिलीट करने का कोड है। ${CODE_ADVICE}`,
  }),
  StaffCode: ({ code, supplier }) => ({
    subject: `आपका ${supplier} स्टाफ़ कोड`,
    text: `${code} ${supplier} में स्टाफ़ साइन इन का कोड है। ${CODE_ADVICE}`,
  }),

  TokenWaiting: ({ supplier, amount, serial, token, reference }) => ({
    subject: 'आपका रिचार्ज मीटर तक नहीं पहुँचा',
    text: `${supplier}: ${amount} का रिचार्ज अभी मीटर ${serial} तक नहीं पहुँचा। मीटर में ${token} डालें या ऐप से सिंक करें। Ref ${reference}`,
  }),
  CashReceived: ({ supplier, serial, amount, reference }) => ({
    subject: 'आपकी कैश रसीद',
    text: `${supplier}: मीटर ${serial} के लिए ${amount} कैश मिला। Ref ${reference}`,
  }),
  Refunded: ({ supplier, serial, amount, reference }) => ({
    subject: 'आपका रिफ़ंड',
    text: `${supplier}: मीटर ${serial} के ${amount} उसी खाते में रिफ़ंड कर दिए गए हैं जिससे पेमेंट हुआ था। Ref ${reference}`,
  }),

  LowBalance: ({ supplier, serial, balance }) => ({
    subject: 'आपका गैस बैलेंस कम है',
    text: `${supplier}: बैलेंस कम है। मीटर ${serial} में ${balance} बचे हैं। गैस चालू रखने के लिए जल्द रिचार्ज करें।`,
  }),
  LowBalanceWithDays: ({ supplier, serial, balance, daysLeft }) => ({
    subject: 'आपका गैस बैलेंस कम है',
    text: `${supplier}: बैलेंस कम है। मीटर ${serial} में ${balance} बचे हैं, जो ${daysLeft} चलेंगे। गैस चालू रखने के लिए जल्द रिचार्ज करें।`,
  }),
  LowBalanceNeedsSupplier: ({ supplier, serial, balance, helpline }) => ({
    subject: 'आपका गैस बैलेंस कम है',
    text: `${supplier}: बैलेंस कम है। मीटर ${serial} में ${balance} बचे हैं और उसकी जाँच ज़रूरी है। पेमेंट से पहले ${helpline} पर कॉल करें।`,
  }),
  GasOff: ({ supplier, serial, balance, amount }) => ({
    subject: 'आपकी गैस बंद है',
    text: `${supplier}: आपकी गैस बंद है। मीटर ${serial} का बैलेंस ${balance} है। कम से कम ${amount} का रिचार्ज करें।`,
  }),
  GasOffCreditWaiting: ({ supplier, amount, serial }) => ({
    subject: 'आपकी गैस बंद है',
    text: `${supplier}: आपकी गैस बंद है, पर ${amount} का रिचार्ज मीटर ${serial} तक पहुँचना बाकी है। उसका टोकन डालें या ऐप से सिंक करें।`,
  }),
  GasOffNeedsSupplier: ({ supplier, serial, helpline }) => ({
    subject: 'आपकी गैस बंद है',
    text: `${supplier}: मीटर ${serial} की गैस बंद है और रिचार्ज से चालू नहीं होगी। ${helpline} पर कॉल करें।`,
  }),
  GasOffCreditRefused: ({ supplier, serial, amount, helpline }) => ({
    subject: 'आपकी गैस बंद है',
    text: `${supplier}: आपकी गैस बंद है और मीटर ${serial} ने ${amount} का रिचार्ज नहीं लिया। ${helpline} पर कॉल करें।`,
  }),
  GasOnButLow: ({ supplier, serial, balance }) => ({
    subject: 'आपकी गैस फिर चालू है',
    text: `${supplier}: आपकी गैस फिर चालू है, पर मीटर ${serial} में सिर्फ़ ${balance} हैं। देख लें कि कोई बर्नर खुला न हो।`,
  }),
  GasOn: ({ supplier, serial }) => ({
    subject: 'आपकी गैस फिर चालू है',
    text: `${supplier}: मीटर ${serial} की गैस फिर चालू है। देख लें कि कोई बर्नर खुला न हो।`,
  }),

  LeakReported: ({
    supplier,
    reference,
    contact,
    consumerNumber,
    address,
  }) => ({
    subject: `गैस लीक की सूचना: ${reference}`,
    text: `${supplier}: गैस लीक ${reference}। ${contact} पर कॉल करें। उपभोक्ता ${consumerNumber}, ${address}`,
  }),
  ComplaintAnswered: ({ supplier, reference }) => ({
    subject: `शिकायत ${reference} का जवाब`,
    text: `${supplier}: आपकी शिकायत ${reference} का जवाब आया है। उसे ऐप में पढ़ें।`,
  }),
  ComplaintResolved: ({ supplier, reference, until }) => ({
    subject: `शिकायत ${reference} हल हो गई`,
    text: `${supplier}: आपकी शिकायत ${reference} हल कर दी गई है। समस्या बनी रहे तो ${until} से पहले उसे ऐप में दोबारा खोलें।`,
  }),
  ComplaintResolvedAgain: ({ supplier, reference }) => ({
    subject: `शिकायत ${reference} का समाधान हो गया है`,
    text: `${supplier}: आपकी दोबारा खोली गई शिकायत ${reference} का समाधान हो गया है। समस्या बनी रहे तो ऐप में आगे की शिकायत दर्ज करें।`,
  }),
  ComplaintClosing: ({ supplier, reference, until }) => ({
    subject: `शिकायत ${reference} दोबारा खोलने का आख़िरी दिन`,
    text: `${supplier}: शिकायत ${reference} दोबारा खोलने का आख़िरी दिन है। समस्या बनी हो तो ${until} से पहले उसे ऐप में खोलें।`,
  }),
};
