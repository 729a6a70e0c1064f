const setOf = (words: string): ReadonlySet<string> => new Set(words.split(/\s+/));

/** What a sign calls the kind of place, without accents. */
export const KIND_WORDS = setOf(
  `cafe caffe eetcafe grandcafe stadscafe bar pub bistro brasserie restaurant rest resto ristorante
  restaurante eethuis eetsalon eetwinkel eatery lunchroom lunchcafe tearoom koffiehuis koffiebar
  espressobar wijnbar cocktailbar biercafe proeflokaal tapperij taverne tapasbar trattoria osteria
  pizzeria pizzaria snackbar cafetaria grillroom steakhouse broodjeszaak ijssalon hotel coffeeshop
  eetbar bistrot vineria kitchen afhaalchinees partycentrum zalencentrum hcr`,
);

/** Other words that come and go between spellings of a name. */
export const FILLER_WORDS = setOf(
  `de het t the een la le el il en and n van aan op in bij by of grand amsterdam
  bv vof nv cv horeca exploitatie holding beheer stichting specialiteiten terras
  chinees indisch indonesisch italiaans japans grieks thais turks surinaams indiaas argentijns`,
);
