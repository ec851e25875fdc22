import gc

from django.core.wsgi import get_wsgi_application

from config.warm_up import load_lazy_data

application = get_wsgi_application()

load_lazy_data()
# The collector then skips these objects, so the forked workers keep sharing their memory.
gc.freeze()
# At the default of 700 allocations, a page of a list would start several collections.
gc.set_threshold(10_000)
