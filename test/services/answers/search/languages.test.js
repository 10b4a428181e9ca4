import { openLibraryWithManual, typesetPage } from '../../../support/answerFixtures.js';

const BOOKLET_PAGES = [
  typesetPage('# Timer', 'Turn the dial to the right to set the timer, and then press the green button.'),
  typesetPage(
    '# Timer',
    'Stellen Sie den Timer mit dem Drehknopf ein und drücken Sie danach die grüne Taste.',
    '# Flusensieb reinigen',
    'Ziehen Sie das Flusensieb nach oben heraus und spülen Sie es unter fließendem Wasser ab.',
    '# Behälter für Wasser',
    'Leeren Sie ihn nach jedem Gebrauch über dem Spülbecken.',
  ),
  typesetPage(
    '# Timer',
    'Tournez la molette vers la droite pour régler le timer, puis appuyez sur la touche verte.',
    '# Détartrage',
    'Versez un verre de vinaigre blanc dans le réservoir et laissez agir pendant une heure.',
  ),
];

test.each([
  ['how do I set the timer', 'en'],
  ['wie stelle ich den Timer ein', 'de'],
  ['comment régler le timer', 'fr'],
])('a multilingual booklet answers "%s" in its language', async (question, language) => {
  const { ask } = await openLibraryWithManual(BOOKLET_PAGES);
  expect((await ask(question)).passages.map((passage) => passage.language)).toEqual([language]);
});

test.each([
  ['a part of a German compound', 'wie putze ich das Sieb', 'Flusensieb reinigen'],
  [
    'a German compound that the manual writes as two words',
    'wie leere ich den Wasserbehälter',
    'Behälter für Wasser',
  ],
  ['an umlaut typed as two letters', 'Behaelter leeren', 'Behälter für Wasser'],
  ['French without accents', 'comment detartrer', 'Détartrage'],
  ['a French synonym', 'il y a du calcaire', 'Détartrage'],
])('finds %s', async (_, question, expectedHeading) => {
  const { ask } = await openLibraryWithManual(BOOKLET_PAGES);
  expect((await ask(question)).passages[0]?.heading).toBe(expectedHeading);
});

const CHINESE_PAGES = [
  '每次使用后请清洗过滤器。打开机门，取出过滤器，用清水冲洗后装回。',
  '长按启动键三秒即可开启童锁。再次长按启动键可以解除童锁功能。',
];

test.each([
  ['Chinese', CHINESE_PAGES, '如何解除童锁？'],
  [
    'Japanese',
    [
      '電源プラグをコンセントに差し込み、ドアを閉めてください。',
      '運転のあとは毎回フィルターを水で洗って掃除してください。',
    ],
    'フィルターを掃除する方法',
  ],
  [
    'Korean',
    [
      '전원 플러그를 콘센트에 꽂고 문을 닫은 다음 시작 버튼을 누르세요.',
      '사용한 후에는 항상 필터를 꺼내 흐르는 물로 청소하세요.',
    ],
    '필터 청소 어떻게 하나요?',
  ],
  [
    'Russian',
    [
      'Вставьте вилку в розетку и плотно закройте дверцу машины.',
      'Промывайте фильтр под проточной водой после каждой сушки.',
    ],
    'фильтр',
  ],
  [
    'Arabic',
    [
      'أدخل القابس في المقبس ثم أغلق الباب بإحكام قبل التشغيل.',
      'يجب تنظيف الفلتر بالماء الجاري بعد كل استخدام للجهاز.',
    ],
    'كيف يتم تنظيف الفلتر؟',
  ],
])('answers in %s', async (_, pages, question) => {
  const { ask } = await openLibraryWithManual(pages);
  expect((await ask(question)).passages[0]?.citations.map((citation) => citation.pageNumber)).toContain(2);
});

test('refuses a Chinese question whose object is not in the manual', async () => {
  const { ask } = await openLibraryWithManual(CHINESE_PAGES);
  expect((await ask('如何清洗汽车？')).kind).toBe('notFound');
});
