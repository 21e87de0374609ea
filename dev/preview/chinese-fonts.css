/* A phone matches the weight of its fallback font to Geist's. A browser needs to be told. */
@font-face {
  font-family: Geist_600SemiBold;
  src: local('PingFang SC Semibold'), local('Noto Sans CJK SC Bold'), local('Microsoft YaHei Bold');
  unicode-range: U+3000-9FFF, U+FF00-FFEF;
}
