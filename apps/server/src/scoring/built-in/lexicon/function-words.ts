const wordSet = (words: string) => new Set(words.trim().split(/\s+/));

export const ENGLISH_STOP_WORDS = wordSet(`
  a about above across after again against ago all almost along already also always am amid among an and another any anyone anything
  are arent around as at away back be because been before behind being below best better between big both but by came can cannot cant
  come comes coming could couldnt day days did didnt do does doesnt doing done dont down during each eight else end enough even ever
  every everyone everything feat few find finds first five for found four from ft full get gets getting give gives go goes going gone gonna good got great
  had has hasnt have havent having he her here hers herself high him himself his how however http https i id if ill im in inside instead into is isnt it
  its itself ive just keep know last late later latest least left less let lets like little long look looking looks lot made make makes making man many may
  maybe me mean means might more most much must my myself near need needs never new next nine no nor not nothing now of off often oh ok old on once one
  only onto or other others our ours out over own part people per please put quite rather real really right said same say saying says see seen set seven
  she should shouldnt show shows since six so some someone something soon start still such take takes taking tell tells ten than that thats the their them then
  there these they theyre thing things think this those though thought three through till time times to today together told too top toward
  try trying two under until up upon us use used user uses using very via vs want wants was wasnt way ways we week well went were weve what whats when
  where whether which while who whole whom whose why will with within without wont would wouldnt www com year years yes yet you youd youll your youre yours yourself youve`);

const SPANISH_STOP_WORDS = wordSet(`
  al algo ante antes aqui asi aun cada como con contra cual cuales cuando de del desde despues donde dos el ella ellos en entre era es esa ese eso
  esta estan estas este esto estos fue ha hace han hasta hay hoy la las le les lo los mas mi muy ni nos nueva nuevo otra otro para pero por porque puede
  que quien se segun ser sera si sin sobre son su sus tambien te tiene todo todos tras tu un una uno unos va ya y`);

/** Words that say nothing when quoted alone. */
export const STOP_WORDS = new Set([...ENGLISH_STOP_WORDS, ...SPANISH_STOP_WORDS]);

/**
 * Common words of Latin-script languages that the model has not learned. A large English vocabulary
 * holds many of them, so being listed there does not show that a text is English or Spanish.
 */
export const FOREIGN_WORDS = wordSet(`
  der das und ist nicht ein eine einen einem einer mit fur auf von zu zum zur dem den sich auch wie wird werden bei nach aus uber ich wir sie
  sind oder aber noch nur vom beim mehr neue gegen warum diese kann haben sein wenn
  du des et est une pour dans sur avec pas qui au aux ce cette ces sont il elle nous vous je ses leur mais ou tout tous apres fait etre
  chez sans pourquoi quand faire votre notre contre cest dun dune
  nao uma um em da das os ao aos na nas seu sua mais muito voce foi sao tem pelo pela isso meu minha ele ela com sem apos veja tudo novo melhor
  receita agora ainda depois hoje fazer diz vai pode tambem quem quando onde nossa nosso
  di che della delle degli dei nel nella gli sono piu anche perche questo questa alla dal sul cosa ecco
  het een van voor niet zijn op te naar ook bij wordt dat deze hoe waarom ik uit aan
  och att det som pa ar av inte og ikke jeg er til har ett ja ei
  yang dan untuk dengan dari ini itu tidak ke akan ada bisa jadi saat tak soal usai karena kata sudah
  ve bir bu icin ile cok ne daha olarak nasil gibi sonra
  nie sie jest jak czy dla przez od po za ze
  ang ng mga sa ko ka ki ke hai mein nahi kya aur cua va khong nhung cho voi`);
