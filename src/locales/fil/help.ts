import type { Translation } from "@/locales/types";

export const help: Translation<"help"> = {
  faq: {
    title: "Tulong",
    search: "Maghanap ng sagot",
    noMatchTitle: "Walang sagot na may ganyang salita",
    noMatchMessage: "Sumubok ng isang salita, gaya ng paalala, interes o PIN.",
    topics: {
      payments: "Utang at bayad",
      figures: "Ang mga halaga",
      reminders: "Mga paalala",
      sharing: "Pag-share",
      data: "Data mo",
    },
    pay: {
      question: "Paano magtala ng bayad?",
      answer:
        "I-tap ang due sa Home, tingnan ang halaga, at i-tap ang I-save. Puwede ang paunti-unting bayad. Tagalista lang ang Siloy, kaya magbayad pa rin sa paraang nakasanayan mo.",
    },
    mistake: {
      question: "Mali ang naitala kong halaga",
      answer:
        "Buksan ang utang o bayarin at i-tap ang bayad sa History. Piliin ang Itama para baguhin ito, o ang Bawiin para alisin sa balanse.",
    },
    varyingBill: {
      question: "Iba-iba ang bill ko buwan-buwan",
      answer:
        "Idagdag ito gamit ang karaniwang halaga. Kapag iba ang itinala mong bayad, itatanong ng Siloy kung buo na iyon. Babalik sa karaniwang halaga ang susunod na due.",
    },
    card: {
      question: "Paano i-update ang credit card?",
      answer:
        "Buksan ang card at piliin ang Ilagay ang statement tuwing may darating. Itutugma ng Siloy ang balanse sa bangko, at ang minimum ang magiging susunod mong due. Hindi nito hinuhulaan ang interes ng card.",
    },
    lending: {
      question: "Puwede bang ilista ang ipinautang ko?",
      answer:
        "Oo. Idagdag ito bilang Pautang, at hiwalay ito sa mga utang mo. Buksan ito at piliin ang Gumawa ng follow-up para sa magalang na mensahe sa English o Filipino. Hindi ito kusang ipinapadala ng Siloy.",
    },
    totalOwed: {
      question: "Ano ang kasama sa Kabuuang utang?",
      answer:
        "Ang natitira sa sarili mong mga utang, at ang mga bill na hindi pa bayad. Kapag bayad na ang bill, kasama ulit ito sa buwan ng susunod nitong due. Hindi kasama ang pautang mo, ang naka-archive, at ang naka-share sa iyo ng iba.",
    },
    leftAfterDues: {
      question: "Bakit tumaas ang Matitira pagkabayad nang magbayad ako?",
      answer:
        "Kita mo ito, bawas ang gastos at ang mga due na hindi pa bayad ngayong buwan, kaya tumataas ito kapag may nabayarang due. Sa Puwedeng gastusin, bawas na rin ang naibayad mo ngayong buwan. Iyon ang sundan sa paggastos.",
    },
    interest: {
      question: "Kailan idinadagdag ang interes?",
      answer:
        "Sa utang na may buwanang interes, paglampas ng bawat due date, o sa mismong araw kung doon ka magbabayad. Sa panimulang balanse kinukuwenta ang flat, at sa natitira ang paliit. Hindi pinapatungan ng Siloy ng interes ang interes.",
    },
    missingAlert: {
      question: "Hindi dumating ang paalala",
      answer:
        "Tiyaking may paalala ang utang at hindi ito naka-pause. Saka buksan ang Settings › Mga paalala para tingnan ang permission at quiet hours, at para magpadala ng test. Buksan ang Siloy kahit kada dalawang linggo, at pagkatapos ng force stop, para maihanda ang mga susunod na paalala.",
    },
    staleAlert: {
      question: "Pinaalalahanan ako kahit bayad na",
      answer:
        "Sa susunod na sync pa darating dito ang bayad na itinala sa ibang phone, at puwedeng abutin iyon nang ilang oras kapag sarado ang Siloy. Buksan ang Siloy habang online, at titigil ang mga paalala sa due na iyon.",
    },
    invite: {
      question: "Paano mag-share ng bayarin sa pamilya?",
      answer:
        "Buksan ito, piliin ang Mag-invite, at ilagay ang email niya. Hanggang tingin lang ang tagatingin; puwede ring magtala ng bayad ang tagabayad. Ikaw lang ang makakapag-edit o makakapagbura nito. Walang email na invite ang Siloy, kaya sabihan mo siya.",
    },
    missingInvite: {
      question: "Hindi ko makita ang invite",
      answer:
        "Mag-sign in gamit ang email na in-invite, saka buksan ang Settings › Mga invite. Lalabas lang ang mga invite kapag na-verify mo na ang email.",
    },
    offline: {
      question: "Ano ang gumagana kahit walang internet?",
      answer:
        "Pagdagdag ng utang, pagtala ng bayad, mga paalala at budget. Naka-save sa phone ang mga pagbabago at masi-sync kapag online ka na. Kailangan ng internet sa pag-sign in, invite, cloud backup, Premium at Kumita.",
    },
    newPhone: {
      question: "Magpapalit ako ng phone",
      answer:
        "Sa lumang phone, tingnan sa Settings kung naka-sync na lahat. Saka mag-sign in sa bago at payagan ang notifications. Naiiwan ang PIN sa phone kung saan ito ginawa, kaya gumawa ulit.",
    },
    restore: {
      question: "May nabura ako nang hindi sinasadya",
      answer:
        "Kung may backup ka bago ito nabura, i-restore iyon sa Settings › Backup at restore. Babalik din sa araw na iyon ang iba mong record, kaya basahin muna ang buod bago kumpirmahin.",
    },
    forgottenPin: {
      question: "Nakalimutan ko ang PIN ko",
      answer:
        "Piliin ang Nakalimutan ang PIN sa lock screen, saka mag-sign in gamit ang password mo. Maaalis ang PIN, at hindi mawawala ang mga record mo.",
    },
  },
  about: {
    title: "Tungkol sa Siloy",
    appName: "Siloy",
    version: "Bersyon {{version}}",
    purpose: {
      title: "Para sa pamilyang Pilipino",
      body: "Pinagsasama ng Siloy ang mga bill, hulugan at utang mo, nagpapaalala hanggang mabayaran, at ipinapakita ang tira sa sweldo. Libre ang paglilista, mga paalala, pag-share at budget, at walang ads.",
    },
    bird: {
      title: "Bakit siloy?",
      body: "Ang siloy, o black shama, ay ibong umaawit na sa Cebu lang matatagpuan. Mas madalas itong marinig kaysa makita, gaya ng magandang paalala.",
    },
    languages: {
      title: "English at Filipino",
      body: "Sinusunod ng Siloy ang wika ng phone mo, at mapapalitan ito sa Settings. AI model ang nagsalin sa Filipino.",
    },
  },
  privacy: {
    title: "Privacy",
    summary:
      "Walang ads at walang tracking ang Siloy. Hindi nito binabasa ang contacts, messages o lokasyon mo, at hindi nito kinokontak ang inutangan o pinautang mo.",
    collected: {
      title: "Ano ang itinatabi ng Siloy",
      body: "Ang email, pangalan at settings mo, at ang mga inilalagay mo: utang, bayarin, pangalan ng nagpahiram at nanghiram, bayad, notes, litrato ng resibo, paalala, budget at mga email na ini-invite mo. Itinatabi rin ang mga cloud backup mo, at isang random na ID ng bawat naka-sign in na phone para makarating doon ang mga update.",
    },
    storage: {
      title: "Saan ito nakatabi",
      body: "Sa phone mo at sa Firebase ng Google, na siya ring humahawak ng password at pag-sign in mo. Naka-encrypt ang mga record habang papunta roon, pero hindi end to end, kaya maa-access ang mga ito ng nagpapatakbo ng mga server ng Siloy.",
    },
    access: {
      title: "Ano ang nakikita ng ibang user",
      body: "Ang ishe-share mo lang. Nakikita ng in-invite mo ang pangalan mo, o ang unang bahagi ng email mo kung wala kang inilagay, at ang pangalan ng utang o bayarin. Kapag tinanggap niya, makikita na niya ang detalye, notes, history, resibo at mga kasali rito. Puwede mo siyang alisin kahit kailan. Hindi ipinapakita sa kanya ang budget at iba mong utang.",
    },
    earnings: {
      title: "Premium at referral",
      body: "Sa Premium, record lang ng subscription ang itinatabi ng Siloy; hindi nito nakikita ang card mo. Kung may ginamit kang code sa pag-sign up, nakikita ng may-ari nito na may nag-sign up at kung nagbayad ng Premium, pero hindi kung sino. Kapag nag-request ka ng payout, nakikita ng mga administrator ng programa ang ibinigay mong detalye ng account.",
    },
    permissions: {
      title: "Mga permission",
      body: "Para sa mga paalala at balita sa pag-share at kita ang notifications. Para lang sa resibo ang camera, at ang pinili mong litrato lang ang nakukuha ng Siloy sa gallery. Inaalis ang detalye ng lokasyon sa mga litrato ng resibo.",
    },
    device: {
      title: "Sa phone na ito",
      body: "Hindi lumalabas sa phone na ito ang PIN mo, at hindi natatanggap ng Siloy ang fingerprint o mukha mo. Mga screen ang nila-lock ng PIN; hindi nito ine-encrypt ang mga record o tinatakpan ang notifications. Maitatago ang halaga sa mga alert sa Settings › Mga paalala.\n\nPag-sign out mo, maaalis sa phone ang mga record mo, maliban sa hindi pa naka-sync.",
    },
    export: {
      title: "Pagkuha ng kopya",
      body: "I-export ang mga record at resibo mo kahit kailan sa Settings › Backup at restore. Hindi naka-encrypt ang file, kaya itabi ito nang maayos.",
    },
    deletion: {
      title: "Pagbura",
      body: "Natatago ang utang na binura mo, pero nasa server pa ito kasama ang mga bayad at resibo hanggang burahin mo ang account. Binubura ng Settings › Burahin ang account ang mga record, resibo at cloud backup mo.\n\nTatlo ang maiiwan: ang mga bayad at resibong idinagdag mo sa utang ng iba; ang record ng subscription, referral at payout na wala nang pangalan o detalye ng account mo; at ang random na ID ng account mo, para malaman ng iba mong phone na dapat burahin ang kopya nila. Kung nag-sign up ka gamit ang referral code, puwede ring itabi ng Siloy ang naka-scramble na email mo, para lang hindi ito ma-refer nang dalawang beses.",
    },
  },
  terms: {
    title: "Mga tuntunin",
    summary:
      "Listahan at tagapaalala ang Siloy. Hindi ito nagpapautang, naniningil o nagbabayad ng bill para sa iyo, at hindi ito payong pinansyal o legal.",
    figures: {
      title: "Sa iyo galing ang mga halaga",
      body: "Kinukuwenta ang balanse, interes, plano at statement mula sa inilalagay mo at ng mga ka-share mo. Puwedeng iba ang kuwenta ng nagpautang o may dagdag silang singil, kaya magtanong muna sa kanila bago umasa sa isang halaga. Walang nababayaran sa pagtala lang ng bayad sa Siloy.",
    },
    reminders: {
      title: "Nakadepende sa phone ang mga paalala",
      body: "Puwedeng ma-late o hindi dumating ang paalala kapag patay ang phone, naka-block ang notifications o nililimitahan ang Siloy para tipid sa baterya, o kapag lampas dalawang linggo nang hindi nabubuksan ang Siloy. Ikaw pa rin ang bahalang magbayad sa oras.",
    },
    account: {
      title: "Ang account mo",
      body: "Gumamit ng sarili mong email, at huwag ipaalam sa iba ang password. Kasya sa isang account ang hanggang {{debtLimit}} utang at bayarin at {{rowLimit}} bayad at singil. Nasa phone mo lang ang mga pagbabagong hindi pa naka-sync, at mawawala ang mga ito kapag inalis mo ang app.",
    },
    sharing: {
      title: "Pag-share at mga mensahe",
      body: "Ikaw ang nagpapasya kung sino ang makakakita ng utang at makakapagtala ng bayad dito. Naiiwan sa history ang mga bayad nila kahit umalis na sila. Ikaw ang nagpapadala ng follow-up at statement, hindi ang Siloy. Huwag gamitin ang mga ito para manggipit o manghiya.",
    },
    premium: {
      title: "Premium",
      body: "Opsyonal ang Premium. Kung available, subscription ito sa App Store o Google Play, sa presyong ipinapakita bago ka mag-subscribe. Nagre-renew ito hanggang i-cancel mo sa store, na siya ring bahala sa refund. Kapag natapos ito, sa iyo pa rin ang mga record at backup mo.",
    },
    referrals: {
      title: "Mga referral",
      body: "Hindi garantisado ang kita. May isang komisyon ka sa unang bayad sa Premium ng nag-sign up gamit ang code mo. Pending ito nang {{releaseDelayDays}} araw, puwedeng i-hold para suriin, at mawawala kapag may refund sa loob ng mga araw na iyon. Mula {{minimumPayout}} ang payout, paisa-isa. Nasa tab na Kumita ang buong tuntunin ng programa.",
    },
    leaving: {
      title: "Pag-alis",
      body: "Mabubura mo ang account sa Settings, maliban kung may paparating na payout. Mawawala ang kitang hindi pa naipapadala. Tuloy pa rin ang subscription sa store kahit burahin ang account.",
    },
  },
};
