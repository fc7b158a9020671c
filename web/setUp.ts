import * as z from 'zod';

// zod would otherwise compile its parsers from text, which the page's security policy forbids.
z.config({ jitless: true });
