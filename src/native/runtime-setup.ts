// Hermes has no `crypto.getRandomValues`, which uuid needs.
import 'react-native-get-random-values';
import { z } from 'zod';

// Otherwise zod compiles parsers with `new Function`, which Hermes supports only in part.
z.config({ jitless: true });
