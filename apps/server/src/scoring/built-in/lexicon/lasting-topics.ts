import type { Topic } from '../causes';
import type { Lexicon } from '../text/phrases';

/** Kinds of item that tend to leave a skill or an understanding behind. */
export const LASTING_TOPICS: Lexicon<Topic> = [
  [
    'how_to',
    `how to, how do {i|you}, howto, tutorial~, step {-|} by {-|} step, guide~, {for|} beginners, beginner, getting started, quickstart, from scratch,
    learn {to|how}, instructions, checklist, troubleshooting, best practices, setting up, installing, technique~, ysk, lpt, emsk, hands - on,
    como {hacer|usar|instalar|preparar|crear|solicitar}, paso a paso, guia, aprende`,
  ],
  [
    'recipe',
    `recipe~, bake, baked, baking, roasted, grilled, braised, sauteed, stir {-|} {fry|fried}, slow {cooker|cooked}, instant pot, air fryer,
    one {-|} {pot|pan|bowl}, sheet pan, homemade, meal prep, sourdough, casserole, soup~, stew, salad~, curry, risotto, pasta, lasagn{a|e},
    noodles, dumplings, meatballs, pancakes, waffles, muffins, brownies, cheesecake, pudding, scones, focaccia, frittata, omelet{|te},
    marinade, vinaigrette, sauce, pesto, hummus, tacos, enchiladas, chickpea~, lentil~, tofu, garlic, ginger, spinach, zucchini, creamy, crispy,
    gluten {-|} free, dough, frosting, tart, cake, bread, chicken {thighs|breast~|wings}, shrimp, salmon, smoothie, dal, masala,
    butter, cabbage, broccoli, cauliflower, aubergine, eggplant, parmesan, cinnamon, vanilla, glazed, pickled, spaghetti, pork, beans,
    receta~, al horno, ensalada, pollo, arroz, tortilla`,
  ],
  [
    'lesson',
    `lecture~, lesson 10, {full|crash|online|free|complete} course, course, masterclass, seminar, workshop, keynote, colloquium, webinar,
    {an|} introduction to, intro to, fundamentals, basics, principles of, foundations of, primer, textbook, syllabus, lecture notes,
    ted, tedx, ted - ed, khan academy, opencourseware, professor, pycon, pydata, europython, scipy, djangocon, conference talk,
    curso, clase, leccion, introduccion`,
  ],
  [
    'explainer',
    `explained, explainer, explaining, explanation, understanding, demystif{ied|ying}, how {it|they} work~, how {does|do|did|are|is},
    why {do|does|are|is|did|don't|can't}, what {is|are|causes|makes}, the {science|physics|math|maths|chemistry|economics|psychology|anatomy} {of|behind},
    difference~ between, eli5, visuali{z|s}ed, illustrated, in a nutshell, under the hood, intuition, overview, kurzgesagt, veritasium, numberphile,
    computerphile, vsauce, scishow, 3blue1brown, smarter every day, minutephysics, que es, como funciona, explicacion`,
  ],
  [
    'research',
    `study, studies, research, researchers, scientists, paper, preprint, thesis, meta - analysis, systematic review, {clinical|randomized|randomised} trial~,
    peer - reviewed, a survey of, empirical, evidence, findings, experiment~, dataset~, journal, proceedings, hypothesis, white paper,
    estudio, investigadores, cientificos`,
  ],
  [
    'reference',
    `documentation, docs, reference, manual, handbook, specification, rfc, glossary, cheat {sheet|sheets}, cheatsheet, encyclopedia, wikipedia,
    dictionary, faq, changelog, release notes, user guide, style guide, guidelines, atlas, infographic, documentacion`,
  ],
  [
    'analysis',
    `analysis, analy{z|s}ing, deep dive, in {-|} depth, long read, investigation, special report, documentary, case study, postmortem, post - mortem,
    lessons {from|learned}, the {rise|fall|making|future|politics|ethics|cost|limits|origins|evolution|story|decline} of, rise and fall, inside the,
    essay, retrospective, rethinking, analisis, reportaje, documental`,
  ],
  [
    'programming',
    `programming, programmer~, coding, code, developer~, software, open {-|} source, python, javascript, typescript, java, rust, golang, ruby, rails, php,
    haskell, lisp, clojure, scala, kotlin, erlang, elixir, perl, sql, postgres, postgresql, mysql, sqlite, redis, mongodb, database~, css, html, js, nodejs,
    react {native|hooks|app|components}, reactjs, vue, angular, django, flask, numpy, pandas, pytorch, tensorflow, keras, jupyter, git, github, linux, unix,
    bash, vim, emacs, docker, kubernetes, terraform, aws, api~, graphql, json, http, tcp, dns, tls, compiler~, kernel, debugging, debugger, refactoring,
    algorithm~, data {science|structure~|scientist~|analysis|engineering}, {machine|deep|reinforcement} learning, neural, nlp, regression, classifier~, embeddings,
    parsing, parser, concurrency, async, caching, latency, microservices, distributed systems, webassembly, regex, unit test~, encryption, cryptography,
    framework~, runtime, llm~, devops, backend, frontend, cli, sdk, programacion`,
  ],
  [
    'science',
    `science, scientific, physics, physicist~, chemistry, biology, math, maths, mathematic{s|al|ian}, algebra, calculus, geometry, topology, theorem~,
    equation~, eigenvalue~, eigenvector~, matrices, probability, statistics, statistical, bayesian, fourier, quantum, relativity, gravity, gravitational, entropy,
    thermodynamics, particle~, atom~, electron~, molecule~, molecular, protein~, enzyme~, dna, rna, gene~, genetic~, genome, crispr, evolution, species, fossil~,
    bacteria, microbe~, neuron~, neuroscience, photosynthesis, ecosystem~, ecology, geology, tectonic~, astronomy, astronomers, telescope, black hole~, galaxies,
    exoplanet~, planet~, solar system, universe, asteroid~, orbit, nasa, climate, engineering, semiconductor~, fusion, linguistics, cognitive,
    ciencia, fisica, quimica, matematicas, planeta`,
  ],
  [
    'health',
    `health, medical, medicine, treatment~, therapy, symptom~, diagnosis, disease~, cancer, diabetes, alzheimer, dementia, stroke, blood pressure, cholesterol,
    heart {disease|attack|failure}, arthritis, asthma, obesity, vaccine~, antibiotic~, surgery, patients, nutrition, vitamin~, sleep, insomnia, exercise~,
    workout~, stretches, yoga, strength training, physiotherapy, first aid, cpr, mental health, anxiety, meditation, back pain, fda, screening, immune,
    salud, tratamiento, sintomas, enfermedad, vacuna~`,
  ],
  [
    'money',
    `personal finance, budgeting, mortgage~, pension~, retirement, savings, index fund~, investing, compound interest, interest rate~, credit {score|card~|report},
    tax {return~|bracket~}, taxes, insurance, loan~, debt, ira, 401k, frugal, salary, renting, tenant~, inflation, economics, emergency fund,
    hipoteca, ahorro, impuestos, jubilacion`,
  ],
  [
    'history',
    `history, historian~, historical, ancient, medieval, middle ages, renaissance, century, centuries, empire, roman~, byzantine, ottoman, viking~, dynasty,
    archaeolog{y|ist|ists|ical}, civili{z|s}ation~, {cold|civil} war, wwii, ww2, wwi, ww1, soviet, colonial, prehistoric, bronze age, philosophy, philosopher~,
    stoicism, ethics, mythology, anthropology, siglo, filosofia, imperio`,
  ],
  [
    'craft',
    `diy, woodworking, carpentry, joinery, welding, soldering, knitting, crochet, sewing, embroidery, pottery, gardening, compost, pruning, repair+, restoration,
    plumbing, knot~, origami, calligraphy, watercolo{r|ur}, sketching, drawing, painting, photography, typography, ux, ui, design, designer~, designing, usability,
    user research, figma, photoshop, excel, arduino, raspberry pi, 3d print{ing|ed|er}, music theory, chords, grammar, vocabulary, writing, chess`,
  ],
];
