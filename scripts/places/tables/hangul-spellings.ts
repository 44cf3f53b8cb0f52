import { nameTable } from '../name-table';

/**
 * How Korean travellers spell towns abroad, the usual way first. GeoNames has at most the
 * official transcription, which is often not the one in use. Model-labelled.
 */
export const HANGUL_SPELLINGS = nameTable(`
JP Tokyo: 도쿄, 토쿄; Kyoto: 교토, 쿄토; Sapporo: 삿포로, 삿뽀로; Naha: 나하; Yufu: 유후인; Beppu: 벳푸, 벳부
JP Otaru: 오타루; Hakone: 하코네; Nara-shi: 나라; Kitakyushu: 기타큐슈; Takamatsu: 다카마쓰, 다카마츠
JP Matsuyama: 마쓰야마, 마츠야마; Kumamoto: 구마모토, 쿠마모토; Kanazawa: 가나자와, 카나자와; Kobe: 고베
JP Shimo-furano: 후라노; Noboribetsu: 노보리베츠; Kamakura: 가마쿠라; Nikkō: 닛코; Ishigaki: 이시가키
JP Miyakojima: 미야코지마; Niseko Town: 니세코; Shizuoka: 시즈오카; Saga: 사가; Yonago: 요나고
JP Sendai: 센다이; Fukushima: 후쿠시마; Kochi: 고치; Miyazaki: 미야자키; Nagano: 나가노; Toyama: 도야마
JP Saitama: 사이타마; Wakayama: 와카야마; Takayama: 다카야마; Narita: 나리타; Karuizawa: 가루이자와
CN Beijing: 베이징, 북경; Shanghai: 상하이, 상해; Qingdao: 칭다오, 칭따오, 청도; Guangzhou: 광저우
CN Shenzhen: 선전, 심천; Tianjin: 톈진, 천진, 텐진; Dalian: 다롄, 대련; Shenyang: 선양, 심양
CN Xi'an: 시안, 서안; Chengdu: 청두, 성도; Chongqing: 충칭, 중경; Hangzhou: 항저우, 항주; Suzhou: 쑤저우, 소주
CN Nanjing: 난징, 남경; Guilin: 구이린, 계림; Zhangjiajie: 장자제, 장가계; Yanji: 옌지, 연길
CN Weihai: 웨이하이, 위해; Yantai: 옌타이, 연태; Xiamen: 샤먼, 하문; Kunming: 쿤밍, 곤명; Sanya: 싼야, 산야
CN Harbin: 하얼빈; Lijiang: 리장, 여강
TW Taipei: 타이베이, 타이페이; Kaohsiung: 가오슝, 카오슝; Taichung: 타이중; Tainan: 타이난
TW Hualien City: 화롄, 화련; Taoyuan City: 타오위안
HK Hong Kong: 홍콩
MO Macau: 마카오
MN Ulan Bator: 울란바토르, 울란바타르
VN Nha Trang: 나트랑, 냐짱; Ho Chi Minh City: 호치민, 호찌민; Da Nang: 다낭; Hoi An: 호이안; Da Lat: 달랏
VN Phu Quoc: 푸꾸옥, 푸쿠옥; Ha Long: 하롱, 하롱베이; Sa Pa: 사파; Huế: 후에; Haiphong: 하이퐁
VN Phan Thiết: 판티엣, 무이네; Vũng Tàu: 붕따우; Qui Nhon: 꾸이년, 퀴논; Cần Thơ: 껀터
TH Phuket: 푸껫, 푸켓; Pattaya: 파타야; Chiang Mai: 치앙마이; Chiang Rai: 치앙라이; Krabi: 끄라비, 크라비
TH Ko Samui: 코사무이, 꼬사무이; Hua Hin: 후아힌; Pai: 빠이
LA Vientiane: 비엔티안, 비엔티엔; Vang Vieng: 방비엥; Luang Prabang: 루앙프라방
KH Siem Reap: 씨엠립, 시엠립, 시엠레아프
MY Kuala Lumpur: 쿠알라룸푸르, 쿠알라룸프; Kota Kinabalu: 코타키나발루; Johor Bahru: 조호르바루, 조호바루
MY Malacca: 말라카; George Town: 조지타운
SG Singapore: 싱가포르, 싱가폴
ID Denpasar: 덴파사르; Ubud: 우붓; Yogyakarta: 족자카르타; Kuta: 꾸따; Batam: 바탐; Manado: 마나도
PH Cebu City: 세부; El Nido: 엘니도; Baguio: 바기오; Tagbilaran City: 탁빌라란; Angeles City: 앙헬레스
IN Bengaluru: 벵갈루루, 방갈로르; Delhi: 델리; Kolkata: 콜카타, 캘커타; Hyderabad: 하이데라바드
NP Pokhara: 포카라
UZ Tashkent: 타슈켄트, 타쉬켄트
RU Vladivostok: 블라디보스토크, 블라디보스톡; Saint Petersburg: 상트페테르부르크
UA Kyiv: 키이우, 키예프
TR Antalya: 안탈리아, 안탈랴; Göreme: 괴레메; İzmir: 이즈미르; Fethiye: 페티예
GB Edinburgh: 에든버러, 에딘버러; Oxford: 옥스퍼드, 옥스포드; Cambridge: 케임브리지, 캠브리지
GB Nottingham: 노팅엄; Reading: 레딩; Brighton: 브라이턴, 브라이튼
FR Nice: 니스; Cannes: 칸, 깐느; Marseille: 마르세유, 마르세이유; Colmar: 콜마르; Annecy: 안시
FR Chamonix-Mont-Blanc: 샤모니; Nantes: 낭트
IT Venice: 베네치아, 베니스; Florence: 피렌체, 플로렌스; Milan: 밀라노, 밀란; Positano: 포지타노
IT Amalfi: 아말피; Sorrento: 소렌토; Capri: 카프리; Assisi: 아시시; Pompei: 폼페이; Catania: 카타니아
ES Sevilla: 세비야, 세빌리아; Ibiza: 이비자, 이비사; Ronda: 론다; Toledo: 톨레도; Palma: 팔마
ES Las Palmas de Gran Canaria: 라스팔마스
PT Lisbon: 리스본; Porto: 포르투, 포르토; Sintra: 신트라
CH Interlaken: 인터라켄; Zermatt: 체르마트; Grindelwald: 그린델발트; Luzern: 루체른; Geneva: 제네바
AT Vienna: 빈, 비엔나; Salzburg: 잘츠부르크, 짤츠부르크; Hallstatt: 할슈타트; Innsbruck: 인스브루크
DE Frankfurt am Main: 프랑크푸르트; Munich: 뮌헨; Füssen: 퓌센; Freiburg: 프라이부르크
CZ Český Krumlov: 체스키크룸로프
BE Brugge: 브뤼헤, 브뤼주; Antwerp: 안트베르펜, 앤트워프
HR Dubrovnik: 두브로브니크; Split: 스플리트
SI Bled: 블레드
GR Mykonos: 미코노스; Firá: 피라
NO Tromsø: 트롬쇠, 트롬소
IS Reykjavík: 레이캬비크, 레이캬빅
US Los Angeles: 로스앤젤레스, 로스엔젤레스; Las Vegas: 라스베이거스, 라스베가스; Washington: 워싱턴
US San Diego: 샌디에이고, 샌디에고; San Jose: 새너제이, 산호세; Dallas: 댈러스, 달라스; Boston: 보스턴, 보스톤
US Atlanta: 애틀랜타, 애틀란타, 아틀란타; Orlando: 올랜도; Irvine: 어바인, 얼바인; Houston: 휴스턴, 휴스톤
US Manhattan: 맨해튼, 맨하탄; Honolulu: 호놀룰루; Sedona: 세도나; Queens: 퀸스, 퀸즈; Tulsa: 털사
CA Vancouver: 밴쿠버, 벤쿠버; Montréal: 몬트리올; Québec: 퀘벡; Banff: 밴프; Whistler: 휘슬러
CA Yellowknife: 옐로나이프, 옐로우나이프; Calgary: 캘거리; Halifax: 핼리팩스
MX Cancún: 칸쿤, 캔쿤
CU Havana: 아바나, 하바나
BR São Paulo: 상파울루, 상파울로; Manaus: 마나우스
EG Giza: 기자; Dahab: 다합
MA Fes: 페스
BO Uyuni: 우유니
AU Melbourne: 멜버른, 멜번, 맬버른; Brisbane: 브리즈번, 브리스번; Cairns: 케언스, 케언즈; Gold Coast: 골드코스트
NZ Queenstown: 퀸스타운, 퀸즈타운; Auckland: 오클랜드; Rotorua: 로토루아
`);
