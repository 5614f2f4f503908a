// Rows carry these keys, so a change here needs a migration on the server and on devices.

/** Two names are the same when their keys are. SQLite's own case folding knows only ASCII. */
export function nameKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

// Spelled out because Hermes is only relied on for NFC, so accents cannot be split off with NFD.
const ACCENTED: Record<string, string> = {
  a: 'àáâãäåāăąǎǟǡǻȁȃȧḁạảấầẩẫậắằẳẵặ',
  b: 'ḃḅḇ',
  c: 'çćĉċčḉ',
  d: 'ðďđḋḍḏḑḓ',
  e: 'èéêëēĕėęěȅȇȩḕḗḙḛḝẹẻẽếềểễệ',
  f: 'ḟ',
  g: 'ĝğġģǧǵḡ',
  h: 'ĥħȟḣḥḧḩḫẖ',
  i: 'ìíîïĩīĭįıǐȉȋḭḯỉị',
  j: 'ĵǰ',
  k: 'ķǩḱḳḵ',
  l: 'ĺļľŀłḷḹḻḽ',
  m: 'ḿṁṃ',
  n: 'ñńņňǹṅṇṉṋ',
  o: 'òóôõöøōŏőơǒǫǭǿȍȏȫȭȯȱṍṏṑṓọỏốồổỗộớờởỡợ',
  p: 'ṕṗ',
  r: 'ŕŗřȑȓṙṛṝṟ',
  s: 'śŝşšșṡṣṥṧṩẛ',
  t: 'ţťŧțṫṭṯṱẗ',
  u: 'ùúûüũūŭůűųưǔǖǘǚǜȕȗṳṵṷṹṻụủứừửữự',
  v: 'ṽṿ',
  w: 'ŵẁẃẅẇẉẘ',
  x: 'ẋẍ',
  y: 'ýÿŷȳẏẙỳỵỷỹ',
  z: 'źżžẑẓẕ',
  ae: 'æǣǽ',
  oe: 'œ',
  ss: 'ß',
  α: 'ά',
  ε: 'έ',
  η: 'ή',
  ι: 'ίϊΐ',
  ο: 'ό',
  υ: 'ύϋΰ',
  ω: 'ώ',
  σ: 'ς',
  е: 'ё',
  ا: 'أإآ',
  "'": '‘’',
};

const PLAIN = new Map(Object.entries(ACCENTED).flatMap(([plain, forms]) => [...forms].map((form) => [form, plain])));
const COMBINING_MARKS = /[\u0300-\u036f\u064b-\u0652]/g;

/** For searching and sorting: ignores accents as well as case. */
export function searchKey(text: string): string {
  return nameKey(text)
    .replace(COMBINING_MARKS, '')
    .replace(/[^ -~]/g, (letter) => PLAIN.get(letter) ?? letter);
}
