// A small crate with the spellings that search must handle.

function createRecord (artist, title, trackTitles = [], aliases) {
  return { artist, title, aliases, tracks: trackTitles.map((trackTitle) => ({ title: trackTitle })) }
}

export const RECORDS = [
  createRecord('John Coltrane', 'Blue Train', ['Moment’s Notice', 'Locomotion']),
  createRecord('Miles Davis', 'Kind of Blue', ['Freddie Freeloader', 'So What', 'Blue in Green']),
  createRecord('Joni Mitchell', 'Blue', ['River', 'A Case of You']),
  createRecord('Blur', 'Parklife'),
  createRecord('Sonny Rollins', 'Tenor Madness'),
  createRecord('Brian Eno', 'Another Green World'),
  createRecord('Thelonious Monk', 'Brilliant Corners'),
  createRecord('Count Basie', 'Beatles Bag'),
  createRecord('The Beatles', 'Abbey Road', ['Come Together', 'Something'], ['비틀즈']),
  createRecord('Marvin Gaye', 'What’s Going On', ['Save the Children', 'So Far Away']),
  createRecord('Björk', 'Début'),
  createRecord('Røyksopp', 'Melody A.M.'),
  createRecord('AC/DC', 'Back in Black'),
  createRecord('R.E.M.', 'Murmur'),
  createRecord('Simon & Garfunkel', 'Bookends'),
  createRecord('!!!', 'Myth Takes'),
  createRecord('Bruce Springsteen', 'The River'),
  createRecord('유재하', '사랑하기 때문에', ['지난 날', '가리워진 길']),
  createRecord('김광석', '다시 부르기'),
  createRecord('빛과 소금', '샴푸의 요정'),
  createRecord('はっぴいえんど', '風街ろまん', ['風をあつめて']),
  createRecord('竹内まりや', 'ＶＡＲＩＥＴＹ', ['プラスティック・ラブ']),
  createRecord('やくしまるえつこ', 'とうきょうのうた'),
  createRecord('Sakanaction', 'Kikuuiki'),
  createRecord('中原めいこ', 'ファンタジー')
]
